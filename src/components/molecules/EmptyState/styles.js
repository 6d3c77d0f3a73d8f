import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
  },
  shortContainer: { gap: spacing.md, padding: spacing.lg },
  text: { maxWidth: 320 },
}));
