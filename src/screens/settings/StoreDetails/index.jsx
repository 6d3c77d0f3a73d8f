import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import Card from "../../../components/atoms/Card/Card";
import DateField from "../../../components/molecules/DateField/DateField";
import FormField from "../../../components/molecules/FormField/FormField";
import Section from "../../../components/molecules/Section/Section";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { getCurrencyDecimals } from "../../../domain/currencies";
import { createTextField } from "../../../domain/formFields";
import { useStoreSettings, useSyncData } from "../../../hooks/useRegister";
import { useStoreSettingsForm } from "../../../hooks/useStoreSettingsForm";
import FormScreen from "../../shared/FormScreen";
import {
  listCurrencyOptions,
  listNicheOptions,
  listTimeZoneOptions,
} from "../../shared/storeOptions";

const receiptTextField = createTextField({ isRequired: false, maxLength: 500 });
const schema = object({
  name: createTextField(),
  receiptHeader: receiptTextField,
  receiptFooter: receiptTextField,
});

function convertValues(values) {
  return {
    ...values,
    openedOn: values.openedOn || null,
    currencyDecimals: getCurrencyDecimals(values.currency),
  };
}

export default function StoreDetailsScreen() {
  const { t, i18n } = useTranslation();
  const store = useStoreSettings();
  const { name, category, openedOn, currency, timeZone, receiptHeader, receiptFooter } = store;
  const hasProducts = useSyncData((data) => data.records.products.size > 0);
  // The first sale opens a shift, even before it has synced.
  const hasSold = useSyncData((data) => data.records.shifts.size > 0) || store.firstSaleAt !== null;
  const form = useStoreSettingsForm({
    schema,
    defaultValues: {
      name,
      category,
      openedOn: openedOn ?? "",
      currency,
      timeZone,
      receiptHeader,
      receiptFooter,
    },
    convertValues,
  });
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  const allCurrencyOptions = useMemo(() => listCurrencyOptions(i18n.language), [i18n.language]);
  // Prices are stored in minor units, so other decimals would change what they mean.
  const currencyOptions = allCurrencyOptions.filter(
    ({ value }) => !hasProducts || getCurrencyDecimals(value) === store.currencyDecimals,
  );
  const getFieldProps = (fieldName) => ({
    form,
    name: fieldName,
    label: t(`storeFields.${fieldName}`),
  });

  return (
    <FormScreen form={form}>
      <Card>
        <FormField {...getFieldProps("name")} />
        <FormField
          {...getFieldProps("category")}
          component={SelectField}
          options={listNicheOptions(t)}
        />
        <FormField {...getFieldProps("openedOn")} component={DateField} />
        <FormField
          {...getFieldProps("timeZone")}
          component={SelectField}
          options={timeZoneOptions}
        />
        <FormField
          {...getFieldProps("currency")}
          component={SelectField}
          options={currencyOptions}
          isDisabled={hasSold}
          hint={t("errors.currency_fixed")}
        />
      </Card>
      <Section title={t("settings.receiptText")}>
        <Card>
          <FormField
            {...getFieldProps("receiptHeader")}
            multiline
            hint={t("storeFields.receiptHeaderHint")}
          />
          <FormField
            {...getFieldProps("receiptFooter")}
            multiline
            placeholder={t("receipt.thanks")}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
