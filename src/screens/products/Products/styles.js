import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing, sizes }) => ({
  listActions: { marginTop: -spacing.sm },
  textAction: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
}));
