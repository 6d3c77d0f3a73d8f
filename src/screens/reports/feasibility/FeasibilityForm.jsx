import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Banner from "../../../components/molecules/Banner/Banner";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import FormField from "../../../components/molecules/FormField/FormField";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { createAmountField, createQuantityField } from "../../../domain/formFields";
import { useServices } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import { useStoreSettings } from "../../../hooks/useRegister";
import OnlineButton from "../../imports/OnlineButton";
import { useCategories } from "../../products/useCategories";
import MoneyField from "../../shared/MoneyField";
import VerdictSheet from "./VerdictSheet";

const QUANTITY_FIELD = createQuantityField({ weighed: true });

export default function FeasibilityForm() {
  const { t } = useTranslation();
  const { api } = useServices();
  const { currencyDecimals } = useStoreSettings();
  const [result, setResult] = useState(null);
  const baselineOptions = [
    { value: null, label: t("feasibility.wholeStore") },
    ...useCategories().map(({ id, name }) => ({ value: id, label: name })),
  ];
  const form = useAppForm({
    schema: object({
      cost: createAmountField(currencyDecimals, { extraPlaces: 2 }),
      price: createAmountField(currencyDecimals, { isPositive: true }),
      monthlyQty: QUANTITY_FIELD,
      orderQty: QUANTITY_FIELD,
      categoryId: string().nullable(),
    }),
    defaultValues: { cost: "", price: "", monthlyQty: "", orderQty: "", categoryId: null },
    async onSubmit(plan) {
      const baselineName = baselineOptions.find(({ value }) => value === plan.categoryId).label;
      setResult({ assessment: await api.reports.assessFeasibility(plan), baselineName });
    },
  });

  const renderFieldRow = (Field, names) => (
    <Row gap="md" align="flex-start">
      {names.map((name) => (
        <Stack key={name} isFlexible>
          <Field
            form={form}
            name={name}
            inputMode="decimal"
            label={t(`feasibility.${name}`)}
            onSubmitEditing={() => form.submitForm()}
          />
        </Stack>
      ))}
    </Row>
  );

  return (
    <>
      <ScrollBody>
        <Card gap="lg">
          {renderFieldRow(MoneyField, ["cost", "price"])}
          {renderFieldRow(FormField, ["monthlyQty", "orderQty"])}
          <FormField
            form={form}
            name="categoryId"
            component={SelectField}
            label={t("feasibility.compareWith")}
            options={baselineOptions}
          />
        </Card>
        <Banner tone="info" icon="bulb-outline" message={t("feasibility.tip")} />
      </ScrollBody>
      <FooterBar>
        <OnlineButton
          label={t("feasibility.submit")}
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      </FooterBar>
      {result && <VerdictSheet {...result} onClose={() => setResult(null)} />}
    </>
  );
}
