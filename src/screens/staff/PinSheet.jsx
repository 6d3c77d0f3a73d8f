import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../../components/atoms/AppText/AppText";
import Row from "../../components/atoms/Row/Row";
import Keypad from "../../components/molecules/Keypad/Keypad";
import Sheet from "../../components/molecules/Sheet/Sheet";
import { useKeyDown } from "../../hooks/useKeyDown";
import { describeError } from "../../i18n/errorText";
import { PIN_LENGTH } from "../../storage/pins";
import { useStyles } from "./styles";

/** Collects a PIN and passes it to `onPin`. If that throws, shows why and starts again. */
export default function PinSheet({ onPin, children, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pin, setPin] = useState("");
  const [error, setError] = useState(null);

  async function handleDigit(digit) {
    if (pin.length === PIN_LENGTH) return;
    const nextPin = pin + digit;
    setPin(nextPin);
    setError(null);
    if (nextPin.length < PIN_LENGTH) return;
    await onPin(nextPin).catch(setError);
    setPin("");
  }

  const deleteDigit = () => setPin(pin.slice(0, -1));

  useKeyDown((key) => {
    if (/^\d$/.test(key)) handleDigit(key);
    if (key === "Backspace") deleteDigit();
  });

  return (
    <Sheet {...props}>
      <Row
        accessible
        role="img"
        aria-label={t("staff.digitsEntered", { entered: pin.length })}
        gap="lg"
        justify="center"
        padding="sm"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </Row>
      <AppText variant="caption" color="error" align="center" aria-live="assertive">
        {error ? describeError(t, error) : " "}
      </AppText>
      <Keypad hasDoubleZero={false} onDigits={handleDigit} onDelete={deleteDigit} />
      {children}
    </Sheet>
  );
}
