import { createStyles } from "../../../theme";

const PHOTO_SIZE = 72;

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
  image: { position: "absolute", inset: 0 },
  cell: {
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  emptyCell: { backgroundColor: colors.screen },
  invalidCell: { backgroundColor: colors.errorTint },
}));
