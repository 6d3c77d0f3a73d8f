import { createStyles } from "../../../theme";

export const useStyles = createStyles(() => ({
  flexible: { flex: 1 },
}));
