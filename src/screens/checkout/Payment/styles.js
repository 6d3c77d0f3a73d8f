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
  pointsCard: { paddingVertical: spacing.xs },
}));
