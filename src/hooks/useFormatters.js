import { useSyncExternalStore } from "react";

import { i18n } from "../i18n";
import { createFormatters } from "../i18n/formatters";
import { useStoreSettings } from "./useRegister";

// Intl formats are slow to construct, so all components share them.
const formattersByKey = new Map();

export function useFormatters() {
  // `useTranslation` would copy the i18n instance on every mount.
  const language = useSyncExternalStore(subscribeToLanguage, getLanguage);
  const { country, currency, currencyDecimals, timeZone } = useStoreSettings();
  return getFormatters({ language, country, currency, currencyDecimals, timeZone });
}

function getLanguage() {
  return i18n.language;
}

function subscribeToLanguage(onChange) {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

function getFormatters(settings) {
  const key = Object.values(settings).join();
  if (!formattersByKey.has(key)) {
    formattersByKey.set(
      key,
      createFormatters({ t: i18n.getFixedT(settings.language), ...settings }),
    );
  }
  return formattersByKey.get(key);
}
