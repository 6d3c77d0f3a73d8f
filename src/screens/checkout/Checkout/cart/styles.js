import { createStyles } from "../../../../theme";

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  top: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  emptyOverlay: { position: "absolute", inset: 0 },
  line: { padding: spacing.md, backgroundColor: colors.card },
  latestLine: { backgroundColor: colors.brandTint },
  lineDetails: {
    flex: 1,
    // A long amount wraps below the row instead of narrowing the name further.
    minWidth: 104,
    minHeight: sizes.touchTarget,
    alignItems: "flex-start",
    justifyContent: "center",
    gap: spacing.xxs,
  },
  weight: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.screen,
  },
  lineAmounts: { minWidth: 60 },
  struck: { textDecorationLine: "line-through" },
}));
