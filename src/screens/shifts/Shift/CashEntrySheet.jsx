import { useTranslation } from "react-i18next";
import { object } from "yup";

import FormField from "../../../components/molecules/FormField/FormField";
import { createAmountField, createTextField } from "../../../domain/formFields";
import { calculateExpectedCash } from "../../../domain/shifts";
import { useNotices } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";

/** `kind` is "paid_in" or "paid_out". */
export default function CashEntrySheet({ kind, shift, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { showToast, requestConfirmation } = useNotices();
  const { formatMoney } = useFormatters();
  const expectedCash = calculateExpectedCash(shift);
  const confirmExcess = (amount) =>
    requestConfirmation({
      title: t("shifts.excessTitle", { amount: formatMoney(amount) }),
      message: t("shifts.excessMessage", { amount: formatMoney(expectedCash) }),
      confirmLabel: t("shifts.confirmExcess"),
      isDestructive: true,
    });
  const form = useAppForm({
    schema: object({
      amount: createAmountField(useStoreSettings().currencyDecimals, { isPositive: true }),
      note: createTextField({ isRequired: false }),
    }),
    defaultValues: { amount: "", note: "" },
    async onSubmit(values) {
      const isExcess = kind === "paid_out" && values.amount > expectedCash;
      if (isExcess && !(await confirmExcess(values.amount))) return;
      await enqueueOperation(register, "shift.moveCash", { kind, ...values });
      onClose();
      showToast(t("common.saved"));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`shifts.kinds.${kind}`)}
      submitLabel={t("common.save")}
      onClose={onClose}
    >
      <MoneyField autoFocus form={form} name="amount" label={t("common.amount")} />
      <FormField
        form={form}
        name="note"
        label={t("common.reason")}
        placeholder={t(`shifts.reasonExamples.${kind}`)}
      />
    </FormSheet>
  );
}
