import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing, sizes }) => ({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
