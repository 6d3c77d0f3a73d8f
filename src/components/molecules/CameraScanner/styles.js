import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  viewfinder: {
    height: 170,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.viewfinder,
  },
  shortViewfinder: { height: 120 },
  camera: { position: "absolute", inset: 0 },
  frame: {
    width: 200,
    height: "65%",
    borderWidth: 2,
    borderColor: colors.onGradient,
    borderRadius: radius.control,
  },
  torch: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
}));
