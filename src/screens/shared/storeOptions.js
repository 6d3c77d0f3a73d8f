import { getAllTimezones } from "countries-and-timezones";

import { CURRENCY_CODES } from "../../domain/currencies";
import { NICHES, STARTER_CATEGORIES } from "../../domain/niches";

// Options for the SelectFields that describe a store.

export function listCurrencyOptions(language) {
  return CURRENCY_CODES.map((currency) => {
    // Hermes has no Intl.DisplayNames, so the name comes from a formatted amount.
    const options = { style: "currency", currency, currencyDisplay: "name" };
    const name = new Intl.NumberFormat(language, options).format(2).replace(/[\d.]+\s*/, "");
    return { value: currency, label: currency, subtitle: name };
  });
}

export function listNicheOptions(t) {
  return Object.entries(NICHES).map(([niche, { categories }]) => {
    const { icon, color } = STARTER_CATEGORIES[categories[0]];
    return { value: niche, label: t(`niches.${niche}`), icon: `${icon}-outline`, tone: color };
  });
}

/** `currentTimeZone` comes first; a device may report an alias that the list does not have. */
export function listTimeZoneOptions(currentTimeZone) {
  const regionNames = Object.keys(getAllTimezones()).filter((name) => /^(?!Etc).+\//.test(name));
  const names = [...new Set([currentTimeZone, ...regionNames])];
  return names.map((name) => ({
    value: name,
    label: name.split("/").at(-1).replaceAll("_", " "),
    subtitle: name,
  }));
}
