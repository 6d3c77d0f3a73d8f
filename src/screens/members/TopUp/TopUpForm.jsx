import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";
import { object } from "yup";

import Stack from "../../../components/atoms/Stack/Stack";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import FormField from "../../../components/molecules/FormField/FormField";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { createAmountField } from "../../../domain/formFields";
import { calculateTopUpBonus } from "../../../domain/members";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import FormSheet from "../../shared/FormSheet";
import MethodPicker from "../../shared/MethodPicker";
import MoneyField from "../../shared/MoneyField";

export default function TopUpForm({ member, initialAmount, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { currencyDecimals, topUpRules } = useStoreSettings();
  const { formatMoney, formatMoneyInput, parseMoneyInput } = useFormatters();
  const form = useAppForm({
    schema: object({ amount: createAmountField(currencyDecimals, { isPositive: true }) }),
    defaultValues: { amount: formatMoneyInput(initialAmount), method: "cash" },
    onSubmit: (values) =>
      onSubmit({
        id: generateId(),
        memberId: member.id,
        bonus: calculateTopUpBonus(values.amount, topUpRules),
        ...values,
      }),
  });
  const amount = parseMoneyInput(form.watch("amount")) ?? 0;
  const bonus = calculateTopUpBonus(amount, topUpRules);
  const tierOptions = topUpRules.map((rule) => ({
    value: formatMoneyInput(rule.amount),
    label: t("members.tier", { amount: formatMoney(rule.amount), bonus: formatMoney(rule.bonus) }),
  }));

  return (
    <FormSheet
      form={form}
      title={t("members.topUp")}
      subtitle={member.name}
      submitLabel={t("members.takeTopUp")}
      submitValue={formatMoney(amount)}
      onClose={onClose}
    >
      <MoneyField
        autoFocus={tierOptions.length === 0}
        form={form}
        name="amount"
        label={t("common.amount")}
      />
      {tierOptions.length > 0 && (
        <FormField form={form} name="amount" component={ChipRow} options={tierOptions} />
      )}
      <FormField form={form} name="method" component={MethodPicker} />
      <Stack gap="xs">
        {bonus > 0 && (
          <SummaryRow
            color="success"
            label={t("members.txnKinds.bonus")}
            value={`+${formatMoney(bonus)}`}
          />
        )}
        <SummaryRow
          variant="strong"
          label={t("members.newBalance")}
          value={formatMoney(member.balance + amount + bonus)}
        />
      </Stack>
    </FormSheet>
  );
}
