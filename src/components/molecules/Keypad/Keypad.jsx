import { useTranslation } from "react-i18next";

import { useLayout } from "../../../theme";
import AppText from "../../atoms/AppText/AppText";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Touchable from "../../atoms/Touchable/Touchable";
import { useStyles } from "./styles";

const DIGIT_ROWS = ["123", "456", "789"];

/** Calls `onDigits` with "0" to "9" or "00", and `onDelete` for the delete key. */
export default function Keypad({ onDigits, onDelete, hasDoubleZero = true }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gap = useLayout().isShort ? "xs" : "sm";
  const renderKey = (digits) => (
    <Touchable key={digits} style={styles.key} onPress={() => onDigits(digits)}>
      <AppText variant="figure">{digits}</AppText>
    </Touchable>
  );

  return (
    <Stack gap={gap} style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={gap} align="stretch" style={styles.row}>
          {[...digits].map(renderKey)}
        </Row>
      ))}
      <Row gap={gap} align="stretch" style={styles.row}>
        {hasDoubleZero ? renderKey("00") : <Stack isFlexible />}
        {renderKey("0")}
        <Touchable aria-label={t("common.deleteDigit")} style={styles.key} onPress={onDelete}>
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </Row>
    </Stack>
  );
}
