import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import TextField from "../../../components/atoms/TextField/TextField";
import Banner from "../../../components/molecules/Banner/Banner";
import Section from "../../../components/molecules/Section/Section";
import { parseScannedText } from "../../../domain/barcodes/gs1";
import { hasWrongCheckDigit } from "../../../domain/barcodes/gtin";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { describeError } from "../../../i18n/errorText";
import { findScannedSelection } from "../../../state/scanning";
import ScanListener from "../../shared/ScanListener";

const SUCCESS = { icon: "checkmark-circle-outline", tone: "success" };
const FAILURE = { icon: "alert-circle-outline", tone: "warning" };

export default function ScannerTest() {
  const { t } = useTranslation();
  const register = useRegister();
  const { formatQuantity } = useFormatters();
  const [text, setText] = useState("");
  const [result, setResult] = useState(null);

  function describeScan(scannedText) {
    const { barcode } = parseScannedText(scannedText);
    const { product, qty } = findScannedSelection(register, scannedText) ?? {};
    if (product) {
      const name = qty ? `${product.name} ${formatQuantity(qty, product.mainUnit)}` : product.name;
      return { ...SUCCESS, message: t("scannerTest.readProduct", { barcode, name }) };
    }
    return hasWrongCheckDigit(barcode)
      ? { ...FAILURE, message: t("errors.wrong_check_digit", { barcode }) }
      : { ...SUCCESS, message: t("scannerTest.read", { barcode }) };
  }

  function handleScan(scannedText) {
    setText("");
    if (!scannedText.trim()) return;
    try {
      setResult(describeScan(scannedText));
    } catch (error) {
      setResult({ ...FAILURE, message: describeError(t, error) });
    }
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
