import { createStyles } from "../../../theme";

export const useStyles = createStyles(() => ({
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
}));
