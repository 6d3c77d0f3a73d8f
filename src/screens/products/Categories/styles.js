import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  tile: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.card,
  },
  selectedTile: { borderColor: colors.brand },
}));
