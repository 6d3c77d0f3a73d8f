import { createStyles } from "../../../theme";

export const useStyles = createStyles(({ spacing }) => ({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
}));
