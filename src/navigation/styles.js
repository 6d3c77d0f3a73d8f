import { createStyles } from "../theme";

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  tabs: { borderColor: colors.border, backgroundColor: colors.card },
  bar: { flexDirection: "row", padding: spacing.xs + spacing.xxs, borderTopWidth: 1 },
  rail: { gap: spacing.xs, padding: spacing.sm, borderRightWidth: 1 },
  tab: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    borderRadius: radius.control,
  },
  barTab: { flex: 1, minHeight: sizes.touchTarget + spacing.xs },
  railTab: { width: 74, height: 64 },
  selectedTab: { backgroundColor: colors.brandTint },
  drawer: { width: 300, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  drawerHeader: { gap: spacing.xs, padding: spacing.lg },
  drawerEntries: { padding: spacing.xs },
}));
