import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg - spacing.xxs,
    paddingVertical: spacing.md,
  },
  highlighted: { backgroundColor: colors.brandTint },
  figures: { maxWidth: "48%" },
}));
