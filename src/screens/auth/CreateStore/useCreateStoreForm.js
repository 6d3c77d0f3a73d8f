import { getCalendars, getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { lazy, object, string } from "yup";

import { CURRENCY_CODES, getCurrencyDecimals } from "../../../domain/currencies";
import { createAmountField, createTextField } from "../../../domain/formFields";
import { NICHES, STARTER_CATEGORIES } from "../../../domain/niches";
import { getStoreDay } from "../../../domain/storeTime";
import { useAppForm } from "../../../hooks/useAppForm";
import { useRegister } from "../../../hooks/useRegister";
import { setUpStore } from "../../../state/storeSetup";

const schema = lazy(({ currency }) => {
  const amountField = createAmountField(getCurrencyDecimals(currency), { isRequired: false });
  return object({
    name: createTextField(),
    category: string().required("validation.choose"),
    openedOn: string().required("validation.choose"),
    monthlyFixedCost: amountField,
    initialInvestment: amountField,
  });
});

export function useCreateStoreForm() {
  const { t } = useTranslation();
  const register = useRegister();
  const [{ currencyCode }] = getLocales();
  const timeZone = getCalendars()[0].timeZone ?? "UTC";

  return useAppForm({
    schema,
    defaultValues: {
      name: "",
      category: "",
      openedOn: getStoreDay(register.engine.getTime(), timeZone),
      monthlyFixedCost: "",
      initialInvestment: "",
      // Browsers report no currency; the server's default follows the phone's country.
      currency: CURRENCY_CODES.includes(currencyCode) ? currencyCode : register.getStore().currency,
      timeZone,
    },
    onSubmit(values) {
      const settings = {
        ...values,
        currencyDecimals: getCurrencyDecimals(values.currency),
        monthlyFixedCost: values.monthlyFixedCost ?? 0,
        initialInvestment: values.initialInvestment ?? 0,
      };
      const categories = NICHES[values.category].categories.map((key) => ({
        name: t(`starterCategories.${key}`),
        ...STARTER_CATEGORIES[key],
      }));
      return setUpStore(register, settings, categories);
    },
  });
}
