import { useTranslation } from "react-i18next";
import { object } from "yup";

import FormField from "../../../../components/molecules/FormField/FormField";
import { addLine, createCustomLine } from "../../../../domain/cart";
import { createAmountField, createTextField } from "../../../../domain/formFields";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useRegister, useStoreSettings } from "../../../../hooks/useRegister";
import { changeCart } from "../../../../state/cart";
import FormSheet from "../../../shared/FormSheet";
import MoneyField from "../../../shared/MoneyField";

export default function CustomAmountSheet({ onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { currencyDecimals } = useStoreSettings();
  const form = useAppForm({
    schema: object({
      price: createAmountField(currencyDecimals, { isPositive: true }),
      name: createTextField({ isRequired: false }),
    }),
    defaultValues: { price: "", name: "" },
    onSubmit({ name, price }) {
      const line = createCustomLine(name || t("checkout.customAmount"), price);
      changeCart(register, (cart) => addLine(cart, line));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("checkout.customAmount")}
      submitLabel={t("checkout.addToCart")}
      onClose={onClose}
    >
      <MoneyField
        autoFocus
        form={form}
        name="price"
        label={t("common.amount")}
        onSubmitEditing={form.submitForm}
      />
      <FormField form={form} name="name" label={t("checkout.customName")} />
    </FormSheet>
  );
}
