import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { boolean, object, string } from "yup";

import Button from "../../../components/atoms/Button/Button";
import Banner from "../../../components/molecules/Banner/Banner";
import DateField from "../../../components/molecules/DateField/DateField";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { createAmountField, createTextField } from "../../../domain/formFields";
import { useNotices, useServices } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";
import { useReportReload } from "../reportQueries";
import { EXPENSE_ICONS } from "./categories";

/** Edits `expense`, which is new while its `amount` is null. */
export default function ExpenseSheet({ expense: { id, ...fields }, onClose }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useNotices();
  const { formatMoneyInput } = useFormatters();
  const reloadReports = useReportReload();
  const isNew = fields.amount === null;

  function finishEditing(message) {
    reloadReports();
    onClose();
    showToast(message);
  }

  const form = useAppForm({
    schema: object({
      amount: createAmountField(useStoreSettings().currencyDecimals, { isPositive: true }),
      category: string().required("validation.choose"),
      spentOn: string().required("validation.required"),
      note: createTextField({ isRequired: false }),
      isFixedCost: boolean(),
    }),
    defaultValues: { ...fields, amount: formatMoneyInput(fields.amount) },
    async onSubmit(values) {
      const isFixedCost = values.isFixedCost && values.category !== "stock";
      await api.reports.saveExpense(id, { ...values, isFixedCost });
      finishEditing(t("common.saved"));
    },
  });
  const isStockPurchase = useWatch({ control: form.control, name: "category" }) === "stock";
  const [handleDelete, isDeleting] = useConfirmedAction(
    {
      title: t("expenses.deleteTitle"),
      message: t("expenses.deleteMessage"),
      confirmLabel: t("common.delete"),
    },
    async () => {
      await api.reports.deleteExpense(id);
      finishEditing(t("expenses.deleted"));
    },
  );

  return (
    <FormSheet
      form={form}
      title={t(isNew ? "expenses.add" : "expenses.edit")}
      submitLabel={t("common.save")}
      onClose={onClose}
    >
      <MoneyField autoFocus={isNew} form={form} name="amount" label={t("common.amount")} />
      <FormField
        form={form}
        name="category"
        component={SelectField}
        label={t("expenses.category")}
        options={Object.entries(EXPENSE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          tone: "warning",
          label: t(`expenses.categories.${value}`),
        }))}
      />
      <FormField form={form} name="spentOn" component={DateField} label={t("expenses.date")} />
      <FormField
        form={form}
        name="note"
        label={t("stock.note")}
        placeholder={t("common.optional")}
      />
      {isStockPurchase ? (
        <Banner tone="info" icon="cube-outline" message={t("expenses.stockHint")} />
      ) : (
        <FormField
          form={form}
          name="isFixedCost"
          component={SwitchRow}
          label={t("expenses.isFixedCost")}
          hint={t("expenses.fixedCostHint")}
        />
      )}
      {!isNew && (
        <Button
          isCompact
          variant="danger"
          label={t("expenses.delete")}
          isBusy={isDeleting}
          onPress={handleDelete}
        />
      )}
    </FormSheet>
  );
}
