import { createStyles } from "../../../../theme";

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  results: { position: "absolute", inset: 0, backgroundColor: colors.screen },
  filters: { paddingHorizontal: spacing.lg },
  grid: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: spacing.md },
  tile: {
    flexGrow: 1,
    margin: spacing.md / 2,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  actionTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.lg,
    borderStyle: "dashed",
    borderColor: colors.brandMuted,
  },
  badge: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  picture: { height: 64 },
  widePicture: { height: 104 },
}));
