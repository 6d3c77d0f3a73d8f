import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing, sizes }) => ({
  rangeChips: {
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  chart: { marginTop: spacing.sm },
  stat: { flexGrow: 1, minWidth: "28%" },
}));
