import { createStyles } from "../../theme";

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  syncButton: { minHeight: sizes.touchTarget, justifyContent: "center" },
  thumbnail: { width: 42, height: 42, overflow: "hidden", borderRadius: radius.control },
  photo: { position: "absolute", inset: 0 },
  method: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedMethod: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
    backgroundColor: colors.brandTint,
  },
  variantButton: {
    minHeight: sizes.button,
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  body: { flex: 1 },
}));
