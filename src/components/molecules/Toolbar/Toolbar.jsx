import Stack from "../../atoms/Stack/Stack";
import { useStyles } from "./styles";

/** The search field and filters that stay above a CardList. */
export default function Toolbar({ children }) {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.toolbar}>
      {children}
    </Stack>
  );
}
