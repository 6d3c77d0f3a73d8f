import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors }) => ({
  action: {
    width: 112,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.errorTint,
  },
}));
