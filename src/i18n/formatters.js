import { Big } from "big.js";

import { parseAmount, shiftDecimal } from "../domain/numberInput";
import { QTY_PLACES } from "../domain/quantities";
import { splitIntoUnits, STANDARD_UNITS } from "../domain/units";

const DATE_OPTIONS = { year: "numeric", month: "short", day: "numeric" };
export const TIME_OPTIONS = { hour: "numeric", minute: "2-digit" };

/** Formats values in the store's currency, region and time zone and in the app's language. */
export function createFormatters({ t, language, country, currency, currencyDecimals, timeZone }) {
  const locale = `${language === "zh" ? "zh-Hans" : language}-${country}`;
  const createNumberFormat = (minimumFractionDigits, maximumFractionDigits, options) =>
    new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits, ...options });
  const currencyStyle = { style: "currency", currency };
  const moneyFormat = createNumberFormat(currencyDecimals, currencyDecimals, currencyStyle);
  const wholeMoneyFormat = createNumberFormat(0, 0, currencyStyle);
  const numberFormat = createNumberFormat(0, 4);
  const weightFormat = createNumberFormat(QTY_PLACES, QTY_PLACES);
  const decimalSeparator = numberFormat.format(1.5).includes(",") ? "," : ".";

  const dateFormats = new Map();
  function formatInstant(instant, options) {
    const key = JSON.stringify(options);
    if (!dateFormats.has(key)) {
      dateFormats.set(key, new Intl.DateTimeFormat(locale, { timeZone, ...options }));
    }
    return dateFormats.get(key).format(new Date(instant));
  }

  function formatAmount(format, amount) {
    const text = format.format(shiftDecimal(Math.abs(amount), -currencyDecimals));
    return amount < 0 ? `−${text}` : text;
  }

  const formatUnit = (unit, count = 1) =>
    STANDARD_UNITS.includes(unit) ? t(`units.${unit}`, { count }) : unit;

  function formatQuantity(qty, unit) {
    const format = unit === "kg" ? weightFormat : numberFormat;
    return `${format.format(qty).replace("-", "−")} ${formatUnit(unit, qty)}`;
  }

  function formatDecimalInput(value, minPlaces = 0) {
    if (value === null || value === undefined) return "";
    const [whole, fraction = ""] = Big(value).toFixed().split(".");
    return [whole, fraction.padEnd(minPlaces, "0")].filter(Boolean).join(decimalSeparator);
  }

  return {
    currencySymbol: wholeMoneyFormat.format(0).replace(/[\d\s]/g, ""),
    formatMoney: (amount) => formatAmount(moneyFormat, amount),
    formatWholeMoney: (amount) => formatAmount(wholeMoneyFormat, amount),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => `${numberFormat.format(percent)}%`,
    formatUnit,
    formatQuantity,
    /** Formats `qty` main units of `product`, such as "1 box 7 bottles". */
    formatStock: (product, qty) =>
      splitIntoUnits(product, qty)
        .map((part) => formatQuantity(part.qty, part.unit))
        .join(" "),

    formatInstant,
    formatDate: (instant) => formatInstant(instant, DATE_OPTIONS),
    formatTime: (instant) => formatInstant(instant, TIME_OPTIONS),
    formatDateTime: (instant) => formatInstant(instant, { ...DATE_OPTIONS, ...TIME_OPTIONS }),
    /** Formats a "yyyy-MM-dd" day, which no time zone shifts. */
    formatDay: (day, options = DATE_OPTIONS) =>
      formatInstant(`${day}T12:00:00Z`, { ...options, timeZone: "UTC" }),

    // The text of an input field, and its inverse.
    formatDecimalInput,
    formatMoneyInput: (amount) =>
      formatDecimalInput(amount && shiftDecimal(amount, -currencyDecimals), currencyDecimals),
    parseMoneyInput: (text) => parseAmount(text, currencyDecimals),
  };
}
