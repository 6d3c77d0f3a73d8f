import { useTranslation } from "react-i18next";
import { object } from "yup";

import FormField from "../../../../components/molecules/FormField/FormField";
import { createQuantityField } from "../../../../domain/formFields";
import { multiplyAmount } from "../../../../domain/money";
import { parseDecimal } from "../../../../domain/numberInput";
import { getVariantName } from "../../../../domain/products";
import { QTY_PLACES } from "../../../../domain/quantities";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useFormatters } from "../../../../hooks/useFormatters";
import FormSheet from "../../../shared/FormSheet";

const schema = object({ qty: createQuantityField({ weighed: true }) });

export default function WeighSheet({ selection, onAnswer, onClose }) {
  const { product, variant, price } = selection;
  const { t } = useTranslation();
  const { formatMoney, formatUnit } = useFormatters();
  const form = useAppForm({ schema, defaultValues: { qty: "" }, onSubmit: onAnswer });
  const unit = formatUnit(product.mainUnit);
  const qty = parseDecimal(form.watch("qty"), QTY_PLACES) ?? 0;

  return (
    <FormSheet
      form={form}
      title={getVariantName(product, variant)}
      subtitle={t("checkout.pricePerUnit", { price: formatMoney(price), unit })}
      submitLabel={t("checkout.addToCart")}
      submitValue={formatMoney(multiplyAmount(price, qty))}
      onClose={onClose}
    >
      <FormField
        autoFocus
        form={form}
        name="qty"
        label={t("common.weight")}
        suffix={unit}
        inputMode="decimal"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
