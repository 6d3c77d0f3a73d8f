import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing }) => ({
  cells: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { gap: spacing.xs, padding: spacing.xs },
  input: { textAlign: "center" },
}));
