import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "../../atoms/AppText/AppText";
import Button from "../../atoms/Button/Button";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import { useStyles } from "./styles";

const ICONS = { success: "checkmark-circle", error: "alert-circle", info: "information-circle" };

/** Floats over the header, clear of the keyboard and the primary action, and lets taps through. */
export default function Toast({ message, tone, action }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.area, { top }]}>
      <Row gap="none" style={styles.toast}>
        <Row isFlexible padding="md" style={styles.content}>
          <Icon name={ICONS[tone]} color={tone} />
          <AppText isFlexible role="alert" numberOfLines={5}>
            {message}
          </AppText>
        </Row>
        {action && <Button variant="plain" isCompact {...action} />}
      </Row>
    </View>
  );
}
