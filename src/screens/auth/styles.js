import { createStyles } from "../../theme";

export const useStyles = createStyles(({ colors, spacing, radius, sizes, typography }) => ({
  background: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
  hero: { alignItems: "center", justifyContent: "center", gap: spacing.xs, padding: spacing.xl },
  growingHero: { flexGrow: 1, padding: spacing.md },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  wideSheet: { width: sizes.dialogWidth, marginBottom: spacing.xl, borderRadius: radius.sheet },
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
  footer: { padding: spacing.xl, paddingTop: spacing.md },
  codeInput: {
    fontSize: typography.figure.fontSize,
    letterSpacing: spacing.sm,
    textAlign: "center",
  },
}));
