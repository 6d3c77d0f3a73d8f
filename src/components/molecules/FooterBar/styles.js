import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  content: {
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shortContent: { paddingVertical: spacing.sm },
}));
