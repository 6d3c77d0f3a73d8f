import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, radius }) => ({
  track: {
    alignSelf: "stretch",
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
  fill: { height: "100%", borderRadius: radius.pill },
}));
