import { createStyles } from "../../theme";
import { SCENES } from "./scenes";

export const useStyles = createStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  fill: { flex: 1 },
  previewFrame: {
    justifyContent: "center",
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.secondaryTint,
  },
  emptyPreviewFrame: { backgroundColor: colors.card },
  widePreviewFrame: { flex: 1, margin: spacing.lg },
  actionTile: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  grid: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: spacing.xl },
  gridCell: { flex: 1, padding: spacing.md / 2 },
  gridCard: { flex: 1 },
  thumbnail: { aspectRatio: 0.9, padding: spacing.sm, borderRadius: radius.control },
  planPoster: {
    width: "40%",
    maxWidth: 180,
    aspectRatio: SCENES.campaign.aspectRatio,
    ...shadows.card,
  },
}));
