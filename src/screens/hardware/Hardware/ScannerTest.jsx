import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import TextField from "../../../components/atoms/TextField/TextField";
import Banner from "../../../components/molecules/Banner/Banner";
import Section from "../../../components/molecules/Section/Section";
import { parseScannedText } from "../../../domain/barcodes/gs1";
import { hasWrongCheckDigit } from "../../../domain/barcodes/gtin";
import { useRegister } from "../../../hooks/useRegister";
import ScanListener from "../../shared/ScanListener";

export default function ScannerTest() {
  const { t } = useTranslation();
  const register = useRegister();
  const [text, setText] = useState("");
  const [result, setResult] = useState(null);

  function describeBarcode(barcode) {
    const name = register.findByBarcode(barcode)?.product.name;
    if (!name && hasWrongCheckDigit(barcode)) {
      return { icon: "alert-circle-outline", message: t("errors.wrong_check_digit", { barcode }) };
    }
    const message = t(name ? "scannerTest.readProduct" : "scannerTest.read", { barcode, name });
    return { icon: "checkmark-circle-outline", tone: "success", message };
  }

  function handleScan(scannedText) {
    setText("");
    if (scannedText.trim()) setResult(describeBarcode(parseScannedText(scannedText).barcode));
  }

  return (
    <Section title={t("scannerTest.title")}>
      <Card>
        <TextField
          icon="barcode-outline"
          label={t("scannerTest.field")}
          placeholder={t("scannerTest.placeholder")}
          hint={t("scannerTest.hint")}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={(event) => handleScan(event.nativeEvent.text)}
        />
        {result && <Banner {...result} />}
      </Card>
      <ScanListener onScan={handleScan} />
    </Section>
  );
}
