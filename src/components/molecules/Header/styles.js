import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  shortBar: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
}));
