import { useTranslation } from "react-i18next";
import { object } from "yup";

import FormField from "../../../components/molecules/FormField/FormField";
import { createAmountField, createTextField } from "../../../domain/formFields";
import { useNotices } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import { useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";

/** `kind` is "paid_in" or "paid_out". */
export default function CashEntrySheet({ kind, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { showToast } = useNotices();
  const form = useAppForm({
    schema: object({
      amount: createAmountField(useStoreSettings().currencyDecimals, { isPositive: true }),
      note: createTextField({ isRequired: false }),
    }),
    defaultValues: { amount: "", note: "" },
    async onSubmit(values) {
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
