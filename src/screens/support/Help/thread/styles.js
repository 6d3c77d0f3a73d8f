import { createStyles } from "../../../../theme";

const PHOTO_WIDTH = 220;
const PHOTO_HEIGHT = 165;

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  list: {
    flexGrow: 1,
    // The list is inverted, so this keeps a short thread at the top.
    justifyContent: "flex-end",
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: { paddingVertical: spacing.xs },
  event: { paddingVertical: spacing.sm },
  bubble: {
    maxWidth: "84%",
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.brand },
  replyBubble: {
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  linkLabel: { flexGrow: 1 },
  photo: {
    minWidth: PHOTO_WIDTH,
    height: PHOTO_HEIGHT,
    marginVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.brandMuted,
  },
  fullPhoto: { flex: 1, margin: spacing.lg },
  skeleton: {
    width: "60%",
    height: sizes.touchTarget,
    borderRadius: radius.card,
    backgroundColor: colors.border,
  },
  ownSkeleton: { alignSelf: "flex-end" },
}));
