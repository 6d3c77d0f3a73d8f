import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";

import AppText from "../../atoms/AppText/AppText";
import Button from "../../atoms/Button/Button";
import Stack from "../../atoms/Stack/Stack";
import { useStyles } from "./styles";

/** `message` names the consequence. `onAnswer` receives whether the user confirmed. */
export default function ConfirmDialog({ title, message, confirmLabel, isDestructive, onAnswer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleCancel = () => onAnswer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleCancel}
    >
      <View style={styles.backdrop}>
        <Stack gap="xl" padding="xl" style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <AppText variant="title" role="heading" numberOfLines={4}>
              {title}
            </AppText>
            <AppText color="secondary">{message}</AppText>
          </ScrollView>
          <Stack gap="sm">
            <Button
              variant={isDestructive ? "dangerSolid" : "primary"}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button variant="secondary" label={t("common.cancel")} onPress={handleCancel} />
          </Stack>
        </Stack>
      </View>
    </Modal>
  );
}
