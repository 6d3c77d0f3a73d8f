import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, radius, shadows }) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: "100%",
    maxWidth: 380,
    maxHeight: "100%",
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  text: { gap: spacing.sm },
}));
