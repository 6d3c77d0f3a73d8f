import { createStyles } from "../../../theme";

export const useStyles = createStyles(() => ({
  numeric: { fontVariant: ["tabular-nums"] },
  shrinkable: { flexShrink: 1 },
  flexible: { flex: 1 },
}));
