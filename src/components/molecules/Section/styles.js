import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing }) => ({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
}));
