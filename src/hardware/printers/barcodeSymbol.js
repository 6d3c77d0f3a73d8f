import JsBarcode from "jsbarcode";

import { isValidGtin } from "../../domain/barcodes/gtin";

/** The width of the narrowest bar in printer dots: 0.25 mm at 203 dpi. */
export const MODULE_DOTS = 2;

const GTIN_FORMATS = { 8: "EAN8", 12: "UPC", 13: "EAN13" };

/**
 * Returns `{text, format, modules}`, where `modules` has a "1" for each black module.
 * Returns null unless `text` is printable ASCII.
 */
export function createBarcodeSymbol(text) {
  if (!/^[ -~]+$/.test(text)) return null;
  const format = (isValidGtin(text) && GTIN_FORMATS[text.length]) || "CODE128";
  const output = {};
  JsBarcode(output, text, { format, flat: true });
  return { text, format, modules: output.encodings.map(({ data }) => data).join("") };
}

/** Returns the SVG path of `symbol`, in dots, with its top left corner at `x`, `y`. */
export function buildBarcodePath(symbol, { x = 0, y = 0, height }) {
  const buildBar = ({ index, 0: bar }) =>
    `M${x + index * MODULE_DOTS} ${y}v${height}h${bar.length * MODULE_DOTS}v-${height}z`;
  return Array.from(symbol.modules.matchAll(/1+/g), buildBar).join("");
}

export function getBarcodeWidth(symbol) {
  return symbol.modules.length * MODULE_DOTS;
}
