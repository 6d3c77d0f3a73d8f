import { createStyles } from "../../../theme";

export const useFieldStyles = createStyles(({ colors, spacing, radius, sizes, typography }) => ({
  box: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withTrailing: { paddingRight: 0 },
  brand: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  warning: { borderColor: colors.warning, boxShadow: `0 0 0 1px ${colors.warning}` },
  error: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { maxHeight: 120, paddingVertical: spacing.md, textAlignVertical: "top" },
}));
