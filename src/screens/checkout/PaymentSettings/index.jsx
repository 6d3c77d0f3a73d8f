import { useTranslation } from "react-i18next";
import { object } from "yup";

import Card from "../../../components/atoms/Card/Card";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { createDecimalField } from "../../../domain/formFields";
import { shiftDecimal } from "../../../domain/numberInput";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import { useStoreSettingsForm } from "../../../hooks/useStoreSettingsForm";
import FormScreen from "../../shared/FormScreen";

const ROUNDING_INCREMENTS = [5, 10, 25, 50, 100];

const schema = object({
  feePct: createDecimalField({ maxPlaces: 4, max: 100 }),
  cashierDiscountLimitPct: createDecimalField({ maxPlaces: 2, max: 100 }),
});

export default function PaymentSettingsScreen() {
  const { t } = useTranslation();
  const store = useStoreSettings();
  const { formatDecimalInput, formatMoney } = useFormatters();
  const form = useStoreSettingsForm({
    schema,
    defaultValues: {
      feePct: formatDecimalInput(shiftDecimal(store.feeRate, 2)),
      cashRoundingIncrement: store.cashRoundingIncrement,
      isTaxIncluded: store.isTaxIncluded,
      cashierDiscountLimitPct: formatDecimalInput(store.cashierDiscountLimitPct),
    },
    convertValues: ({ feePct, ...values }) => ({ ...values, feeRate: shiftDecimal(feePct, -2) }),
  });
  const roundingOptions = [
    { value: 1, label: t("paymentSettings.noRounding") },
    ...ROUNDING_INCREMENTS.map((value) => ({
      value,
      label: t("paymentSettings.nearest", { amount: formatMoney(value) }),
    })),
  ];
  const getFieldProps = (name) => ({
    form,
    name,
    label: t(`paymentSettings.${name}.label`),
    hint: t(`paymentSettings.${name}.hint`),
  });

  return (
    <FormScreen form={form}>
      <Card gap="lg">
        <FormField {...getFieldProps("feePct")} inputMode="decimal" suffix="%" />
        <FormField
          {...getFieldProps("cashRoundingIncrement")}
          component={SelectField}
          options={roundingOptions}
        />
      </Card>
      <Card>
        <FormField {...getFieldProps("isTaxIncluded")} component={SwitchRow} />
      </Card>
      <Card>
        <FormField {...getFieldProps("cashierDiscountLimitPct")} inputMode="decimal" suffix="%" />
      </Card>
    </FormScreen>
  );
}
