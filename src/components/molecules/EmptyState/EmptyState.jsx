import { ScrollView } from "react-native";

import { useLayout } from "../../../theme";
import AppText from "../../atoms/AppText/AppText";
import Button from "../../atoms/Button/Button";
import IconTile from "../../atoms/IconTile/IconTile";
import Stack from "../../atoms/Stack/Stack";
import { useStyles } from "./styles";

/** `action` holds the props of the Button that fills or fixes the screen. */
export default function EmptyState({ icon, tone, title, message, action, children }) {
  const { isShort } = useLayout();
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isShort && styles.shortContainer]}
    >
      <IconTile icon={icon} tone={tone} size={isShort ? 72 : 96} />
      <Stack gap="xs" style={styles.text}>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="secondary" align="center">
            {message}
          </AppText>
        )}
      </Stack>
      {action && <Button variant="secondary" isCompact {...action} />}
      {children}
    </ScrollView>
  );
}
