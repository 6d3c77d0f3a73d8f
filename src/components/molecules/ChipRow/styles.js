import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing }) => ({
  // The negative margin lets the chips scroll through the parent's padding.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  wrapped: { rowGap: 0 },
}));
