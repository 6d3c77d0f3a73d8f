import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, radius, sizes, shadows }) => ({
  area: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    padding: spacing.sm,
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: sizes.dialogWidth,
    minHeight: sizes.button,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: "box-none",
    ...shadows.raised,
  },
  content: { pointerEvents: "none" },
}));
