import { useTranslation } from "react-i18next";
import { object } from "yup";

import { createAmountField } from "../../../../domain/formFields";
import { getVariantName } from "../../../../domain/products";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useStoreSettings } from "../../../../hooks/useRegister";
import FormSheet from "../../../shared/FormSheet";
import MoneyField from "../../../shared/MoneyField";

/** Asks for the price of a product that has none, so that nothing sells at 0 by accident. */
export default function PriceSheet({ selection, onAnswer, onClose }) {
  const { t } = useTranslation();
  const schema = object({ price: createAmountField(useStoreSettings().currencyDecimals) });
  const form = useAppForm({ schema, defaultValues: { price: "" }, onSubmit: onAnswer });
  return (
    <FormSheet
      form={form}
      title={getVariantName(selection.product, selection.variant)}
      subtitle={t("checkout.noPrice")}
      submitLabel={t("checkout.addToCart")}
      onClose={onClose}
    >
      <MoneyField
        autoFocus
        form={form}
        name="price"
        label={t("common.price")}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
