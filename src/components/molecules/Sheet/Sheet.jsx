import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useLayout } from "../../../theme";
import AppText from "../../atoms/AppText/AppText";
import IconButton from "../../atoms/IconButton/IconButton";
import KeyboardSafeView from "../../atoms/KeyboardSafeView/KeyboardSafeView";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import { SheetIdContext, useSheetRegistration } from "./SheetStack";
import SlidingPanel from "./SlidingPanel";
import { useStyles } from "./styles";

/**
 * A bottom sheet on a phone and a dialog on a wide layout. It is open while it is mounted.
 * @param {object} props
 * @param {import("react").ReactNode} [props.footer] Stays visible above the keyboard.
 * @param {boolean} [props.isTall] Gives unpadded full height to children that scroll themselves.
 */
export default function Sheet({ title, subtitle, footer, isTall = false, onClose, children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const styles = useStyles();
  const { sheetId, overlay } = useSheetRegistration();
  const Panel = isWide ? DialogPanel : SlidingPanel;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <KeyboardSafeView style={styles.panelArea}>
          <Panel isTall={isTall} onClose={onClose}>
            {/* In a browser this takes the first focus, so a scanner's Enter cannot press Close. */}
            <Row tabIndex={-1} style={styles.header}>
              <Stack isFlexible gap="none">
                <AppText variant="title" role="heading" numberOfLines={2}>
                  {title}
                </AppText>
                {Boolean(subtitle) && (
                  <AppText variant="caption" color="secondary" numberOfLines={3}>
                    {subtitle}
                  </AppText>
                )}
              </Stack>
              <IconButton icon="close" color="text" label={t("common.close")} onPress={onClose} />
            </Row>
            <SheetIdContext value={sheetId}>
              {isTall ? (
                <View style={styles.tallBody}>{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[styles.body, footer && styles.bodyAboveFooter]}
                >
                  {children}
                </ScrollView>
              )}
            </SheetIdContext>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Panel>
        </KeyboardSafeView>
        {overlay}
      </GestureHandlerRootView>
    </Modal>
  );
}

function DialogPanel({ isTall, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.panelArea, styles.dialogArea]}>
      <View style={[styles.dialog, isTall && styles.tallDialog]}>{children}</View>
    </View>
  );
}
