import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, typography }) => ({
  input: {
    ...typography.figure,
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  longInput: typography.heading,
  shortContent: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  shortCard: { paddingVertical: spacing.xs },
  quickAmount: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
