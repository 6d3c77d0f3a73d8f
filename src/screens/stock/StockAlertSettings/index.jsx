import { useTranslation } from "react-i18next";
import { object } from "yup";

import Card from "../../../components/atoms/Card/Card";
import FormField from "../../../components/molecules/FormField/FormField";
import Section from "../../../components/molecules/Section/Section";
import { createDecimalField } from "../../../domain/formFields";
import { useStoreSettings } from "../../../hooks/useRegister";
import { useStoreSettingsForm } from "../../../hooks/useStoreSettingsForm";
import FormScreen from "../../shared/FormScreen";

const MAX_DAYS = 365;
const SCHEMA = object({
  slowMovingDays: createDecimalField({ min: 1, max: MAX_DAYS }),
  leadDays: createDecimalField({ max: MAX_DAYS }),
  coverDays: createDecimalField({ max: MAX_DAYS }),
});

export default function StockAlertSettingsScreen() {
  const { t } = useTranslation();
  const store = useStoreSettings();
  const defaultValues = Object.fromEntries(
    Object.keys(SCHEMA.fields).map((name) => [name, String(store[name])]),
  );
  const form = useStoreSettingsForm({ schema: SCHEMA, defaultValues });
  const renderField = (name) => (
    <FormField
      selectTextOnFocus
      form={form}
      name={name}
      inputMode="numeric"
      label={t(`alerts.settings.${name}`)}
      hint={t(`alerts.settings.${name}Hint`)}
      suffix={t("alerts.settings.days")}
    />
  );
  return (
    <FormScreen form={form}>
      <Section title={t("alerts.tabs.restock")}>
        <Card>
          {renderField("leadDays")}
          {renderField("coverDays")}
        </Card>
      </Section>
      <Section title={t("alerts.tabs.slowMoving")}>
        <Card>{renderField("slowMovingDays")}</Card>
      </Section>
    </FormScreen>
  );
}
