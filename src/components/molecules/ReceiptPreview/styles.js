import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ colors, spacing }) => ({
  paper: { backgroundColor: colors.paper },
  rule: { height: 1, marginVertical: spacing.sm, opacity: 0.15, backgroundColor: colors.ink },
}));
