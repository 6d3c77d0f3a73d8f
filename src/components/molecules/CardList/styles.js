import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: {
    overflow: "hidden",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
