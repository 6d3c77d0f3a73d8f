import { Big } from "big.js";

const DECIMAL_PATTERN = /^(\d{1,15}(\.\d*)?|\.\d+)$/;

/**
 * Parses a typed non-negative number with a decimal point or comma and ASCII or full-width digits.
 * Returns null for any other `text`, or for one with more than `maxPlaces` decimal places.
 */
export function parseDecimal(text, maxPlaces) {
  const normalizedText = text.normalize("NFKC").trim().replace(/[,。]/, ".");
  const [, fraction = ""] = normalizedText.split(".");
  if (!DECIMAL_PATTERN.test(normalizedText) || fraction.length > maxPlaces) return null;
  return Number(normalizedText);
}

/** Parses `text` in major units into minor units. `extraPlaces` allows a fractional unit cost. */
export function parseAmount(text, currencyDecimals, extraPlaces = 0) {
  const value = parseDecimal(text, currencyDecimals + extraPlaces);
  return value === null ? null : shiftDecimal(value, currencyDecimals);
}

/** Returns `value × 10^places` without binary rounding error. */
export function shiftDecimal(value, places) {
  return Big(value).times(`1e${places}`).toNumber();
}
