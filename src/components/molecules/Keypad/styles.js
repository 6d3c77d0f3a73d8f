import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, radius, sizes }) => ({
  keypad: { flexGrow: 1, maxHeight: 320 },
  row: { flexGrow: 1 },
  key: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
