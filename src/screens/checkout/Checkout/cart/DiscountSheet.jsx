import { useTranslation } from "react-i18next";
import { lazy, object } from "yup";

import Button from "../../../../components/atoms/Button/Button";
import ChipRow from "../../../../components/molecules/ChipRow/ChipRow";
import FormField from "../../../../components/molecules/FormField/FormField";
import {
  createAmountField,
  createDecimalField,
  createTextField,
} from "../../../../domain/formFields";
import { useAction } from "../../../../hooks/useAction";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useCartState, useRegister, useStoreSettings } from "../../../../hooks/useRegister";
import { setCartFields } from "../../../../state/cart";
import FormSheet from "../../../shared/FormSheet";
import MoneyField from "../../../shared/MoneyField";

const KINDS = ["percent", "amount"];
const REASONS = ["regular", "damaged", "shortDated", "staff"];

export default function DiscountSheet({ onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { currencyDecimals } = useStoreSettings();
  const { formatMoneyInput, formatDecimalInput } = useFormatters();
  const discount = useCartState((state) => state.cart.manualDiscount);
  const reasons = REASONS.map((reason) => t(`checkout.discountReasons.${reason}`));
  const valueFields = {
    percent: createDecimalField({ maxPlaces: 2, min: 0.01, max: 100 }),
    amount: createAmountField(currencyDecimals, { isPositive: true }),
  };

  const [saveDiscount] = useAction((manualDiscount) => {
    setCartFields(register, { manualDiscount });
    onClose();
  });
  const form = useAppForm({
    schema: lazy(({ kind }) => object({ [kind]: valueFields[kind], reason: createTextField() })),
    defaultValues: {
      kind: discount?.amount ? "amount" : "percent",
      percent: formatDecimalInput(discount?.percent),
      amount: formatMoneyInput(discount?.amount),
      reason: discount?.reason ?? reasons[0],
    },
    onSubmit: (values) =>
      saveDiscount({ [values.kind]: values[values.kind], reason: values.reason }),
  });
  const kindOptions = KINDS.map((kind) => ({
    value: kind,
    label: t(`checkout.discountKinds.${kind}`),
  }));
  const reasonOptions = reasons.map((reason) => ({ value: reason, label: reason }));

  return (
    <FormSheet
      form={form}
      title={t("checkout.discount")}
      submitLabel={t("checkout.applyDiscount")}
      onClose={onClose}
    >
      <FormField form={form} name="kind" component={ChipRow} options={kindOptions} />
      {form.watch("kind") === "percent" ? (
        <FormField
          autoFocus
          form={form}
          name="percent"
          label={t("checkout.percentOff")}
          inputMode="decimal"
          suffix="%"
        />
      ) : (
        <MoneyField autoFocus form={form} name="amount" label={t("checkout.amountOff")} />
      )}
      <FormField form={form} name="reason" label={t("common.reason")} selectTextOnFocus />
      <FormField form={form} name="reason" component={ChipRow} options={reasonOptions} />
      {discount && (
        <Button
          variant="danger"
          isCompact
          label={t("checkout.removeDiscount")}
          onPress={() => saveDiscount(null)}
        />
      )}
    </FormSheet>
  );
}
