import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  stepper: { borderRadius: radius.control, backgroundColor: colors.screen },
  // The value overlaps the buttons, which keeps them full-size on a narrow phone.
  value: { minWidth: spacing.xl, marginHorizontal: -spacing.md, pointerEvents: "none" },
}));
