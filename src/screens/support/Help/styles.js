import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing, sizes }) => ({
  checklistArea: {
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    zIndex: 1,
  },
  checklist: { paddingVertical: spacing.xxs },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  steps: { paddingVertical: spacing.xs },
  step: { minHeight: sizes.touchTarget - spacing.sm },
}));
