import { useTranslation } from "react-i18next";
import { object } from "yup";

import Card from "../../../components/atoms/Card/Card";
import Banner from "../../../components/molecules/Banner/Banner";
import { createAmountField } from "../../../domain/formFields";
import { useServices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import { useServerQuery } from "../../../hooks/useServerQuery";
import { useStoreSettingsForm } from "../../../hooks/useStoreSettingsForm";
import FormScreen from "../../shared/FormScreen";
import MoneyField from "../../shared/MoneyField";
import QueryContent from "../../shared/QueryContent";
import Screen from "../../shared/Screen";

export default function StoreFinancesScreen() {
  const { api } = useServices();
  // Without a cache, the form never starts from figures that an earlier visit has changed.
  const query = useServerQuery({
    queryKey: ["storeFinances"],
    queryFn: () => api.staff.getStoreFinances(),
    gcTime: 0,
  });
  if (query.data) return <FinancesForm finances={query.data} />;
  return (
    <Screen>
      <QueryContent query={query} />
    </Screen>
  );
}

function FinancesForm({ finances }) {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatters();
  const amountField = createAmountField(useStoreSettings().currencyDecimals);
  const form = useStoreSettingsForm({
    schema: object({ monthlyFixedCost: amountField, initialInvestment: amountField }),
    defaultValues: {
      monthlyFixedCost: formatMoneyInput(finances.monthlyFixedCost),
      initialInvestment: formatMoneyInput(finances.initialInvestment),
    },
  });
  return (
    <FormScreen form={form}>
      <Card gap="lg">
        <MoneyField
          form={form}
          name="monthlyFixedCost"
          label={t("storeFields.monthlyFixedCost")}
          hint={t("storeFields.fixedCostHint")}
        />
        <MoneyField
          form={form}
          name="initialInvestment"
          label={t("storeFields.initialInvestment")}
          hint={t("storeFields.investmentHint")}
        />
      </Card>
      <Banner tone="info" icon="stats-chart-outline" message={t("settings.financesHint")} />
    </FormScreen>
  );
}
