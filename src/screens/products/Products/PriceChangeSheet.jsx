import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import Card from "../../../components/atoms/Card/Card";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { createAmountField, createDecimalField } from "../../../domain/formFields";
import {
  buildPriceChange,
  calculateChangedPrice,
  PRICE_CHANGE_TYPES,
} from "../../../domain/productPrices";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";

const MAX_PERCENT = 1000;
const PREVIEW_COUNT = 3;

/** `onSave` receives one `product.save` payload per product. */
export default function PriceChangeSheet({ products, onSave, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currencyDecimals } = useStoreSettings();
  const [type, setType] = useState(PRICE_CHANGE_TYPES[0]);
  const isPercent = type.endsWith("Percent");
  const valueField = isPercent
    ? createDecimalField({ maxPlaces: 2, min: 0.01, max: MAX_PERCENT })
    : createAmountField(currencyDecimals, { isPositive: true });
  const form = useAppForm({
    schema: object({ value: valueField }),
    defaultValues: { value: "" },
    onSubmit: ({ value }) =>
      onSave(products.map((product) => buildPriceChange(product, { type, value }))),
  });
  const text = form.watch("value");

  function describeChange({ price }) {
    const newPrice = calculateChangedPrice(price, { type, value: valueField.cast(text) });
    return `${formatMoney(price)} → ${formatMoney(newPrice)}`;
  }

  return (
    <FormSheet
      form={form}
      title={t("products.changePrices")}
      subtitle={t("products.productCount", { count: products.length })}
      submitLabel={t("products.savePrices")}
      onClose={onClose}
    >
      <SelectField
        label={t("products.priceChange")}
        options={PRICE_CHANGE_TYPES.map((value) => ({
          value,
          label: t(`products.priceChanges.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      {isPercent ? (
        <FormField
          form={form}
          name="value"
          label={t("products.percentage")}
          inputMode="decimal"
          suffix="%"
        />
      ) : (
        <MoneyField form={form} name="value" label={t("common.amount")} />
      )}
      {valueField.isValidSync(text) && (
        <Card gap="sm">
          {products.slice(0, PREVIEW_COUNT).map((product) => (
            <SummaryRow key={product.id} label={product.name} value={describeChange(product)} />
          ))}
        </Card>
      )}
    </FormSheet>
  );
}
