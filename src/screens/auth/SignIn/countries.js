import englishNames from "i18n-iso-countries/langs/en.json";
import chineseNames from "i18n-iso-countries/langs/zh.json";
import { getCountries, getCountryCallingCode } from "libphonenumber-js";

const NAMES_BY_LANGUAGE = { en: englishNames.countries, zh: chineseNames.countries };

export function listCountryOptions(language) {
  const names = NAMES_BY_LANGUAGE[language];
  const collator = new Intl.Collator(language);
  return getCountries()
    .filter((country) => country in names)
    .map((country) => ({
      value: country,
      label: [names[country]].flat()[0],
      subtitle: `+${getCountryCallingCode(country)}`,
    }))
    .sort((a, b) => collator.compare(a.label, b.label));
}
