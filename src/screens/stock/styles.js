import { createStyles } from "../../theme";

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  column: { flex: 1, width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center" },
  listHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  listFooter: { paddingTop: spacing.md },
  pageThumbnail: {
    width: 72,
    height: 96,
    borderRadius: radius.control,
    backgroundColor: colors.secondaryTint,
  },
}));
