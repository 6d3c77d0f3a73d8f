import AppText from "../../atoms/AppText/AppText";
import Stack from "../../atoms/Stack/Stack";
import { useStyles } from "./styles";

export default function Section({ title, children }) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <AppText variant="label" color="secondary" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </Stack>
  );
}
