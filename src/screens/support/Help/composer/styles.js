import { createStyles } from "../../../../theme";

const THUMBNAIL_SIZE = 34;

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  // Aligns the photo button's glyph, rather than its touch target, with the chips.
  inputRow: { marginLeft: -spacing.sm },
  attachment: {
    paddingLeft: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: spacing.sm },
}));
