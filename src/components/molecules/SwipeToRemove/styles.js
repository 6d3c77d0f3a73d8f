import { createStyles } from "../../../theme";

export const ACTION_WIDTH = 112;

export const useStyles = createStyles(({ colors }) => ({
  action: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: "100%",
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.errorTint,
  },
}));
