import { useTranslation } from "react-i18next";

import { createFormatters } from "../i18n/formatters";
import { useStoreSettings } from "./useRegister";

// Intl formats are slow to construct, so all components share them.
const formattersByKey = new Map();

export function useFormatters() {
  const { i18n } = useTranslation();
  const { country, currency, currencyDecimals, timeZone } = useStoreSettings();
  const settings = { language: i18n.language, country, currency, currencyDecimals, timeZone };
  return getFormatters(i18n, settings);
}

function getFormatters(i18n, settings) {
  const key = Object.values(settings).join();
  if (!formattersByKey.has(key)) {
    formattersByKey.set(
      key,
      createFormatters({ t: i18n.getFixedT(settings.language), ...settings }),
    );
  }
  return formattersByKey.get(key);
}
