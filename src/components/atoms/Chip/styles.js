import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: 240, justifyContent: "center" },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
