import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing, radius }) => ({
  pill: {
    flexShrink: 1,
    maxWidth: "100%",
    minHeight: 22,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
}));
