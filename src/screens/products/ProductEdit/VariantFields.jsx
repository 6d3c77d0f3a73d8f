import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
import FormField from "../../../components/molecules/FormField/FormField";
import { parseScannedText } from "../../../domain/barcodes/gs1";
import { parseDecimal } from "../../../domain/numberInput";
import { MAX_BARCODES_PER_VARIANT } from "../../../domain/productSchema";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { reserveBarcodes } from "../../../state/products";
import ScanListener from "../../shared/ScanListener";
import BarcodeField from "./BarcodeField";

/** The stock and barcodes of the variant at `namePrefix` in `form`, in the units of `productForm`. */
export default function VariantFields({ form, namePrefix = "", productForm = form }) {
  const { t } = useTranslation();
  const register = useRegister();
  const barcodesName = `${namePrefix}barcodes`;
  const barcodes = useWatch({ control: form.control, name: barcodesName });
  const canAddBarcode = barcodes.filter(Boolean).length < MAX_BARCODES_PER_VARIANT;

  function addBarcode(barcode) {
    const values = [...new Set([...barcodes.filter(Boolean), barcode])];
    // A mounted field must keep a value, so the list never gets shorter.
    const padding = barcodes.slice(values.length).fill("");
    form.setValue(barcodesName, [...values, ...padding], {
      shouldDirty: true,
      shouldValidate: true,
    });
  }
  const [generateBarcode] = useAction(async () =>
    addBarcode((await reserveBarcodes(register, 1))[0]),
  );

  return (
    <>
      <StockField form={form} name={`${namePrefix}stock`} productForm={productForm} />
      {barcodes.map((_, index) => (
        <BarcodeField
          key={index}
          form={form}
          name={`${barcodesName}.${index}`}
          label={
            index === 0
              ? t("products.barcode")
              : t("products.numberedBarcode", { number: index + 1 })
          }
        />
      ))}
      {canAddBarcode && (
        <Row isWrapping>
          <ScanListener onScan={(text) => addBarcode(parseScannedText(text).barcode)} />
          {barcodes.includes("") ? (
            <Chip
              icon="sparkles-outline"
              label={t("products.generateBarcode")}
              onPress={generateBarcode}
            />
          ) : (
            <Chip icon="add" label={t("products.addBarcode")} onPress={() => addBarcode("")} />
          )}
        </Row>
      )}
    </>
  );
}

function StockField({ form, name, productForm }) {
  const { t } = useTranslation();
  const { formatStock, formatUnit } = useFormatters();
  const qty = parseDecimal(useWatch({ control: form.control, name }), 0);
  const [mainUnit, units] = useWatch({ control: productForm.control, name: ["mainUnit", "units"] });
  const unitConversions = units
    .map((unit) => ({ ...unit, factor: parseDecimal(unit.factor, 0) }))
    .filter(({ factor }) => factor > 1 && factor <= qty);
  return (
    <FormField
      selectTextOnFocus
      form={form}
      name={name}
      label={t("products.stock")}
      inputMode="decimal"
      placeholder={t("stock.notCounted")}
      suffix={formatUnit(mainUnit, qty ?? 0)}
      hint={unitConversions.length > 0 && formatStock({ mainUnit, unitConversions }, qty)}
    />
  );
}
