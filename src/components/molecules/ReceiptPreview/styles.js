import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing }) => ({
  paper: { backgroundColor: colors.paper },
  barcode: { alignSelf: "center", marginTop: spacing.md },
  rule: { height: 1, marginVertical: spacing.sm, opacity: 0.15, backgroundColor: colors.ink },
}));
