import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ radius, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
}));
