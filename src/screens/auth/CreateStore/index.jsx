import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import DateField from "../../../components/molecules/DateField/DateField";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import {
  listCurrencyOptions,
  listNicheOptions,
  listTimeZoneOptions,
} from "../../shared/storeOptions";
import { useSignOut } from "../../shared/useSignOut";
import AuthLayout from "../AuthLayout";
import { useCreateStoreForm } from "./useCreateStoreForm";

export default function CreateStoreScreen() {
  const { t, i18n } = useTranslation();
  const form = useCreateStoreForm();
  const handleSignOut = useSignOut();
  const [currency, timeZone] = form.watch(["currency", "timeZone"]);
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  const currencyOptions = useMemo(() => listCurrencyOptions(i18n.language), [i18n.language]);
  const getFieldProps = (name) => ({ form, name, label: t(`storeFields.${name}`) });

  const footer = (
    <>
      <Button label={t("auth.createStore")} isBusy={form.isSaving} onPress={form.submitForm} />
      <Button variant="plain" isCompact label={t("auth.signOut")} onPress={handleSignOut} />
    </>
  );

  return (
    <AuthLayout
      hasHero={false}
      title={t("auth.createTitle")}
      message={t("auth.createMessage")}
      footer={footer}
    >
      <FormField {...getFieldProps("name")} autoCapitalize="words" />
      <FormField
        {...getFieldProps("category")}
        component={SelectField}
        options={listNicheOptions(t)}
      />
      <Row gap="md" align="flex-start">
        <FormField
          {...getFieldProps("currency")}
          isFlexible
          component={SelectField}
          options={currencyOptions}
          text={currency}
        />
        <FormField
          {...getFieldProps("timeZone")}
          isFlexible
          component={SelectField}
          options={timeZoneOptions}
        />
      </Row>
      <FormField {...getFieldProps("openedOn")} component={DateField} />
      <Row gap="md" align="flex-start">
        <FormField
          {...getFieldProps("monthlyFixedCost")}
          isFlexible
          inputMode="decimal"
          suffix={currency}
          hint={t("storeFields.fixedCostHint")}
        />
        <FormField
          {...getFieldProps("initialInvestment")}
          isFlexible
          inputMode="decimal"
          suffix={currency}
          hint={t("common.optional")}
        />
      </Row>
    </AuthLayout>
  );
}
