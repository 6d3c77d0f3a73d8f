import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, radius, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.card,
  },
  list: { overflow: "hidden" },
}));
