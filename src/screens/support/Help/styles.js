import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing, sizes }) => ({
  checklistArea: {
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  checklist: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  steps: { paddingTop: spacing.xs },
  step: { minHeight: sizes.touchTarget },
}));
