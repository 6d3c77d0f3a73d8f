import { createStyles } from "../../../theme";

export const VARIANT_COLORS = {
  primary: { background: "brand", foreground: "onBrand" },
  secondary: { background: "brandTint", foreground: "brand" },
  plain: { background: null, foreground: "brand" },
  danger: { background: "errorTint", foreground: "error" },
  dangerSolid: { background: "error", foreground: "onBrand" },
};

export const useStyles = createStyles(({ spacing, radius, sizes }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  flexible: { flex: 1 },
  // A value that does not fit beside the label goes below it.
  withValue: {
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "space-between",
    rowGap: 0,
  },
}));
