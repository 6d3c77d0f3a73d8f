import { useWatch } from "react-hook-form";
import { object } from "yup";

import Banner from "../../../components/molecules/Banner/Banner";
import FormField from "../../../components/molecules/FormField/FormField";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { createAmountField, createTextField } from "../../../domain/formFields";
import { calculateExpectedCash } from "../../../domain/shifts";
import { useAppForm } from "../../../hooks/useAppForm";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { useRegister } from "../../../hooks/useRegister";
import { closeShift } from "../../../state/shifts";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";
import { describeDifference } from "../shiftText";

export default function CloseSheet({ shift, onSave, onClose }) {
  const context = useLayoutContext();
  const { t, formatters, store } = context;
  const register = useRegister();
  const countField = createAmountField(store.currencyDecimals);
  const form = useAppForm({
    schema: object({ countedCash: countField, note: createTextField({ isRequired: false }) }),
    defaultValues: { countedCash: "", note: "" },
    async onSubmit(values) {
      await closeShift(register, shift, values);
      onClose();
      onSave(shift);
    },
  });
  const countText = useWatch({ control: form.control, name: "countedCash" });
  const difference =
    countField.isValidSync(countText) &&
    describeDifference(context, shift, countField.cast(countText));

  return (
    <FormSheet
      form={form}
      title={t("shifts.close")}
      submitLabel={t("shifts.close")}
      onClose={onClose}
    >
      <SummaryRow
        variant="heading"
        label={t("shifts.expectedCash")}
        value={formatters.formatMoney(calculateExpectedCash(shift))}
      />
      <MoneyField
        autoFocus
        form={form}
        name="countedCash"
        label={t("shifts.countedCash")}
        hint={t("shifts.countHint")}
      />
      {difference && (
        <Banner tone={difference.tone} icon={difference.icon} message={difference.label} />
      )}
      <FormField
        form={form}
        name="note"
        label={t("stock.note")}
        placeholder={t("common.optional")}
      />
    </FormSheet>
  );
}
