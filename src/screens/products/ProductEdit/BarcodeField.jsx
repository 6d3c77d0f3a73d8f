import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import IconButton from "../../../components/atoms/IconButton/IconButton";
import FormField from "../../../components/molecules/FormField/FormField";
import { parseScannedText } from "../../../domain/barcodes/gs1";
import ScanButton from "../../shared/ScanButton";

/** A barcode that is typed, scanned or cleared. */
export default function BarcodeField({ form, name, label }) {
  const { t } = useTranslation();
  const barcode = useWatch({ control: form.control, name });
  const setBarcode = (value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const trailing = barcode ? (
    <IconButton
      icon="close-circle"
      color="secondary"
      label={t("products.removeItem", { name: barcode })}
      onPress={() => setBarcode("")}
    />
  ) : (
    <ScanButton variant="plain" onScan={(text) => setBarcode(parseScannedText(text).barcode)} />
  );
  return (
    <FormField
      form={form}
      name={name}
      label={label}
      placeholder={t("products.barcodePlaceholder")}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={trailing}
      onSubmitEditing={() => form.trigger(name)}
    />
  );
}
