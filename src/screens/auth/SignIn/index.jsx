import { getLocales } from "expo-localization";
import { getCountryCallingCode, isSupportedCountry } from "libphonenumber-js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

import Button from "../../../components/atoms/Button/Button";
import Banner from "../../../components/molecules/Banner/Banner";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { normalizePhone } from "../../../domain/phones";
import { useServices, useSessionState } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import AuthLayout from "../AuthLayout";
import RequestErrorBanner from "../RequestErrorBanner";
import { listCountryOptions } from "./countries";

const schema = object({
  country: string(),
  phone: string().test("phone", "validation.phone", (text, { parent }) =>
    Boolean(normalizePhone(text, parent.country)),
  ),
});

function getDeviceCountry() {
  const [{ regionCode }] = getLocales();
  return isSupportedCountry(regionCode) ? regionCode : "US";
}

export default function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { api } = useServices();
  const isExpired = useSessionState((state) => state.isExpired);
  const [requestError, setRequestError] = useState(null);
  const countryOptions = useMemo(() => listCountryOptions(i18n.language), [i18n.language]);

  const form = useAppForm({
    schema,
    defaultValues: { country: getDeviceCountry(), phone: "" },
    async onSubmit(values) {
      const phone = normalizePhone(values.phone, values.country);
      setRequestError(null);
      try {
        await api.auth.requestCode({ phone, language: i18n.language });
        navigation.navigate("VerifyCode", { phone });
      } catch (error) {
        setRequestError(error);
      }
    },
  });

  return (
    <AuthLayout
      title={t("auth.signInTitle")}
      message={t("auth.signInMessage")}
      footer={
        <Button label={t("auth.sendCode")} isBusy={form.isSaving} onPress={form.submitForm} />
      }
    >
      {isExpired && <Banner tone="info" icon="time-outline" message={t("auth.expired")} />}
      {requestError && <RequestErrorBanner error={requestError} />}
      <FormField
        form={form}
        name="country"
        component={SelectField}
        label={t("auth.country")}
        options={countryOptions}
      />
      <FormField
        form={form}
        name="phone"
        label={t("auth.phone")}
        prefix={`+${getCountryCallingCode(form.watch("country"))}`}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submitForm}
      />
    </AuthLayout>
  );
}
