import { createStyles } from "../../theme";

export const useStyles = createStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  scaleDisplay: { borderRadius: radius.card, backgroundColor: colors.brandTint },
  label: {
    alignSelf: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
    ...shadows.card,
  },
  labelHeader: { paddingBottom: spacing.md },
  labelRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  labelName: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
}));
