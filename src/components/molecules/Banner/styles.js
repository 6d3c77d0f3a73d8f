import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing, radius, sizes }) => ({
  rounded: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  fullWidth: { paddingHorizontal: spacing.lg },
  message: { paddingVertical: spacing.sm + spacing.xxs },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
}));
