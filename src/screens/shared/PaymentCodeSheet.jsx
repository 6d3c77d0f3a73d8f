import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../components/atoms/Button/Button";
import TextField from "../../components/atoms/TextField/TextField";
import CameraScanner from "../../components/molecules/CameraScanner/CameraScanner";
import Sheet from "../../components/molecules/Sheet/Sheet";
import { useFormatters } from "../../hooks/useFormatters";
import ScanListener from "./ScanListener";

/** Reads one customer payment code, by camera, scanner or typing, for a charge of `amount`. */
export default function PaymentCodeSheet({ amount, onCode, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [typedCode, setTypedCode] = useState("");
  const hasCodeRef = useRef(false);

  function handleCode(code) {
    if (hasCodeRef.current || code.trim() === "") return;
    hasCodeRef.current = true;
    onClose();
    onCode(code.trim());
  }

  const footer = (
    <Button
      label={t("payment.charge")}
      value={formatMoney(amount)}
      isDisabled={typedCode.trim() === ""}
      onPress={() => handleCode(typedCode)}
    />
  );
  return (
    <Sheet title={t("payment.codeTitle")} footer={footer} onClose={onClose}>
      <ScanListener onScan={handleCode} />
      <CameraScanner onScan={handleCode} />
      <TextField
        label={t("payment.typedCode")}
        inputMode="numeric"
        autoComplete="off"
        value={typedCode}
        onChangeText={setTypedCode}
        onSubmitEditing={({ nativeEvent }) => handleCode(nativeEvent.text)}
      />
    </Sheet>
  );
}
