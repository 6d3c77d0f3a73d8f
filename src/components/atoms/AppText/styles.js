import { buildStyleVariants, createStyles } from "../../../theme";

export const useStyles = createStyles(({ typography, colors }) => ({
  ...typography,
  ...buildStyleVariants("color", colors),
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  numeric: { fontVariant: ["tabular-nums"] },
  shrinkable: { flexShrink: 1 },
  flexible: { flex: 1 },
}));
