import { createStyles } from "../../../theme";

export const useStyles = createStyles(() => ({
  input: { position: "absolute", width: 1, height: 1, opacity: 0 },
}));
