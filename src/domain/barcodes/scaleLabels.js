import { shiftDecimal } from "../numberInput";
import { isValidGtin } from "./gtin";

// F is the prefix, W the item code, N the weight in grams, E the amount and C the check digit.
export const SCALE_LABEL_LAYOUTS = [
  "FFWWWWWNNNNNC",
  "FFWWWWWEEEEEC",
  "FWWWWWWNNNNNC",
  "FWWWWWWEEEEEC",
  "FFWWWWWNNNNNEEEEEC",
  "FFWWWWWEEEEENNNNNC",
];

const LABEL_PATTERN = /^(2|02)\d+$/;

/** Returns `{itemCode, weight, amount}` if `code` is a label in the store's `layout`, else null. */
export function parseScaleLabel(code, layout) {
  // Scanners report an EAN-13 that starts with 0 as a 12-digit UPC-A.
  const digits = code.length === 12 ? `0${code}` : code;
  if (digits.length !== layout?.length || !LABEL_PATTERN.test(digits)) return null;
  // Makers disagree on the check digit of 18-digit labels, so only EAN-13 labels are verified.
  if (digits.length === 13 && !isValidGtin(digits)) return null;

  const readField = (letter) =>
    layout.includes(letter)
      ? Number(digits.slice(layout.indexOf(letter), layout.lastIndexOf(letter) + 1))
      : null;
  const grams = readField("N");
  return {
    itemCode: readField("W"),
    weight: grams === null ? null : shiftDecimal(grams, -3),
    amount: readField("E"),
  };
}
