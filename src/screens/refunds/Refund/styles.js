import { createStyles } from "../../../theme";

export const useStyles = createStyles(() => ({
  weightField: { width: 108 },
}));
