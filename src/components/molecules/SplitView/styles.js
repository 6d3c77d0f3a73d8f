import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, sizes }) => ({
  container: { flex: 1, flexDirection: "row" },
  main: { flex: 1 },
  pane: {
    width: sizes.paneWidth,
    maxWidth: "50%",
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
