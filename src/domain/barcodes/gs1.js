import { shiftDecimal } from "../numberInput";
import { isValidGtin } from "./gtin";

const SYMBOLOGY_ID_PATTERN = /^\][A-Za-z]\d/;
const GROUP_SEPARATOR = "\x1d";
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]*\/01\/(\d{8,14})(?:[/?#]|$)/i;
const DIGITAL_LINK_WEIGHT_PATTERN = /[?&]3103=(\d{6})(?:&|$)/;
// Dates (11-17) and measures (31nn-36nn) have a fixed length; other elements end at a separator.
const ELEMENT_PATTERN = new RegExp(`1[1-7]\\d{6}|3[1-6]\\d{8}|[^${GROUP_SEPARATOR}]+`, "g");

/**
 * Extracts the product's barcode from scanned text, and the net weight in kg if a GS1 element
 * string or Digital Link carries one. Any other text is itself the barcode.
 */
export function parseScannedText(scannedText) {
  const text = scannedText.normalize("NFKC").trim().replace(SYMBOLOGY_ID_PATTERN, "");
  return parseDigitalLink(text) ?? parseElementString(text) ?? { barcode: text, weight: null };
}

function parseDigitalLink(text) {
  const gtin = DIGITAL_LINK_PATTERN.exec(text)?.[1];
  return buildResult(gtin, DIGITAL_LINK_WEIGHT_PATTERN.exec(text)?.[1]);
}

function parseElementString(text) {
  const data = text.startsWith(GROUP_SEPARATOR) ? text.slice(1) : text;
  const [, gtin, remainder = ""] = /^01(\d{14})(.*)$/.exec(data) ?? [];
  const elements = remainder.match(ELEMENT_PATTERN) ?? [];
  return buildResult(gtin, elements.find((element) => /^3103\d{6}$/.test(element))?.slice(4));
}

function buildResult(gtin, gramDigits = "0") {
  if (!gtin || !isValidGtin(gtin)) return null;
  return { barcode: gtin, weight: shiftDecimal(Number(gramDigits), -3) || null };
}
