import "intl-pluralrules";

import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { BUNDLES } from "./bundles";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: resolveLanguage("system"),
  fallbackLng: "en",
  resources: {},
  // React Native renders strings as text, so nothing needs HTML escaping.
  interpolation: { escapeValue: false },
});

// A deep merge lets each area's bundle add its own entries under `errors`, `routes` and so on.
for (const [language, bundles] of Object.entries(BUNDLES)) {
  for (const bundle of bundles) i18n.addResourceBundle(language, "translation", bundle, true);
}

/** `preference` is "system" or a key of BUNDLES. */
export function resolveLanguage(preference) {
  const language = preference === "system" ? getLocales()[0].languageCode : preference;
  return language in BUNDLES ? language : "en";
}
