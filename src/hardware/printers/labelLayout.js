import { getUnitPrice, getVariantLabel } from "../../domain/products";
import { createBarcodeSymbol, getBarcodeWidth } from "./barcodeSymbol";
import { convertToGlyphs, countColumns, wrapText } from "./printerText";

export const LABEL_SIZES = {
  "40x30": { widthMm: 40, heightMm: 30 },
  "50x30": { widthMm: 50, heightMm: 30 },
  "50x40": { widthMm: 50, heightMm: 40 },
  "60x40": { widthMm: 60, heightMm: 40 },
};
export const LINE_DOTS = 26;

const DOTS_PER_MM = 8;
const COLUMN_DOTS = 12;
const GLYPH_DOTS = 24;
const MARGIN_DOTS = 16;
const QUIET_ZONE_DOTS = 20;
const BARCODE_GAP_DOTS = 6;

/** Returns what the price label of `variant` says. */
export function buildLabel({ product, variant, copies }, { formatMoney, formatUnit }) {
  const price = getUnitPrice(product, variant);
  return {
    variantId: variant.id,
    price,
    copies,
    name: product.name,
    variantText: getVariantLabel(variant),
    priceText: formatMoney(price),
    unitText: ` /${formatUnit(product.mainUnit)}`,
    barcode: variant.barcodes[0] ?? "",
  };
}

/**
 * Positions `label` on stock of `size`, in dots. Each of `lines` is `{y, spans}`, and a span is
 * `{x, y, scale, glyphs}`. `barcode` is null if the label has none or the stock is too narrow.
 */
export function layOutLabel(label, size) {
  const width = Math.round(size.widthMm * DOTS_PER_MM);
  const height = Math.round(size.heightMm * DOTS_PER_MM);
  const columnCount = Math.floor((width - 2 * MARGIN_DOTS) / COLUMN_DOTS);
  const titleLineCount = size.heightMm < 40 ? 2 : 3;
  const priceY = MARGIN_DOTS + titleLineCount * LINE_DOTS;
  const lines = [
    ...wrapTitle(label, columnCount, titleLineCount).map((glyphs, index) =>
      buildLine(glyphs, MARGIN_DOTS, MARGIN_DOTS + index * LINE_DOTS),
    ),
    layOutPrice(label, columnCount, priceY),
  ];
  if (!label.barcode) return { width, height, lines, barcode: null };

  const [digits] = wrapText(label.barcode, columnCount);
  const digitsY = height - MARGIN_DOTS - GLYPH_DOTS;
  lines.push(buildLine(digits, (width - countColumns(digits) * COLUMN_DOTS) / 2, digitsY));
  const symbol = createBarcodeSymbol(label.barcode);
  const x = symbol ? (width - getBarcodeWidth(symbol)) / 2 : 0;
  const y = priceY + 2 * GLYPH_DOTS + BARCODE_GAP_DOTS;
  const barcode = { symbol, x, y, height: digitsY - BARCODE_GAP_DOTS - y };
  return { width, height, lines, barcode: x >= QUIET_ZONE_DOTS ? barcode : null };
}

/** Returns the SVG attributes that draw `span` in about the space of the printer's font. */
export function getSpanAttributes({ x, y, scale }) {
  const fontSize = 20 * scale;
  return { x, y: y + GLYPH_DOTS * scale - 6, fontSize, fontWeight: scale > 1 ? "700" : "500" };
}

function buildLine(glyphs, x, y) {
  return { y, spans: [{ x, y, scale: 1, glyphs }] };
}

function wrapTitle({ name, variantText }, columnCount, lineCount) {
  const variantLines = variantText ? wrapText(variantText, columnCount).slice(0, 1) : [];
  const nameLines = wrapText(name, columnCount).slice(0, lineCount - variantLines.length);
  return [...nameLines, ...variantLines];
}

function layOutPrice({ priceText, unitText }, columnCount, y) {
  const price = convertToGlyphs(priceText);
  const priceColumns = countColumns(price);
  const [unit] = wrapText(unitText, columnCount - priceColumns);
  const scale = 2 * priceColumns + countColumns(unit) <= columnCount ? 2 : 1;
  const unitX = MARGIN_DOTS + priceColumns * scale * COLUMN_DOTS;
  const spans = [
    { x: MARGIN_DOTS, y, scale, glyphs: price },
    { x: unitX, y: y + (scale - 1) * GLYPH_DOTS, scale: 1, glyphs: unit },
  ];
  return { y, spans };
}
