import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, radius, sizes, shadows }) => ({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  panelArea: { flex: 1, pointerEvents: "box-none" },
  sheetContainer: { position: "absolute", width: "100%", pointerEvents: "box-none" },
  panelBackground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  dialogArea: { alignItems: "center", justifyContent: "center", padding: spacing.xl },
  dialog: {
    width: sizes.dialogWidth,
    maxHeight: "100%",
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  tallDialog: { height: sizes.readableWidth },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  tallBody: { flex: 1 },
  bodyAboveFooter: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
