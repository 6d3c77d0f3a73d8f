import { createStyles } from "../../theme";

export const useStyles = createStyles(({ colors, radius }) => ({
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.brand,
  },
  filledDot: { backgroundColor: colors.brand },
}));
