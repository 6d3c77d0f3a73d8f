import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, radius, spacing, sizes }) => ({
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
  placeholder: { borderRadius: radius.control, backgroundColor: colors.secondaryTint },
  labelPlaceholder: { width: "25%", height: spacing.md },
  amountPlaceholder: { width: "55%", height: spacing.xl + spacing.sm },
}));
