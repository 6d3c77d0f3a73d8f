import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, radius }) => ({
  shape: { height: 12, borderRadius: radius.control, backgroundColor: colors.secondaryTint },
  tile: { width: 42, height: 42 },
  title: { width: "70%" },
  subtitle: { width: "40%" },
  value: { width: 56 },
}));
