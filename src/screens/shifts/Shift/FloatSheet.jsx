import { useTranslation } from "react-i18next";
import { object } from "yup";

import { createAmountField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";
import { useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";

/** Opens a shift with a float, or gives one to the shift that a sale opened. */
export default function FloatSheet({ isShiftOpen, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const form = useAppForm({
    schema: object({ openingFloat: createAmountField(useStoreSettings().currencyDecimals) }),
    defaultValues: { openingFloat: "" },
    async onSubmit(values) {
      await enqueueOperation(register, "shift.open", values);
      onClose();
    },
  });
  const title = t(isShiftOpen ? "shifts.addFloat" : "shifts.open");

  return (
    <FormSheet form={form} title={title} submitLabel={title} onClose={onClose}>
      <MoneyField
        autoFocus
        form={form}
        name="openingFloat"
        label={t("shifts.kinds.float")}
        hint={t("shifts.floatHint")}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
