import { createStyles } from "../../../theme";

const PHOTO_SIZE = 72;
const CELL_WIDTH = 76;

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
  matrix: { flexGrow: 1, flexDirection: "column", gap: spacing.sm },
  rowHeading: { width: sizes.touchTarget + spacing.lg },
  column: { flexGrow: 1, width: CELL_WIDTH },
  cell: {
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  emptyCell: { backgroundColor: colors.screen },
  invalidCell: { backgroundColor: colors.errorTint },
}));
