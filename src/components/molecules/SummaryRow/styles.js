import { createStyles } from "../../../theme";

export const useStyles = createStyles(() => ({
  value: { maxWidth: "70%" },
}));
