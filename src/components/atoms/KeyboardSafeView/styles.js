import { createStyles } from "../../../theme";

export const useStyles = createStyles(() => ({
  container: { flex: 1 },
}));
