import { getUnitPrice, getVariantLabel } from "../../domain/products";
import { createBarcodeSymbol, getBarcodeWidth } from "./barcodeSymbol";
import { convertToGlyphs, countColumns, joinGlyphs, wrapText } from "./printerText";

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
// Text sizes, as multiples of the printer's font.
const PRICE_SCALE = 2;
const LARGE_PRICE_SCALE = 3;
const LARGE_TITLE_SCALE = 2;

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
  const area = { height, columnCount, titleLineCount };
  if (!label.barcode) return { width, height, lines: layOutLargeText(label, area), barcode: null };

  const priceY = MARGIN_DOTS + titleLineCount * LINE_DOTS;
  const lines = [
    ...layOutTitle(label, area, 1),
    layOutPrice(label, columnCount, priceY, PRICE_SCALE),
  ];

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

/** Returns the text of `span`. Stock that prints with system fonts needs no substitutes. */
export function getSpanText({ glyphs }, { hasSystemFonts }) {
  return hasSystemFonts ? glyphs.map((glyph) => glyph.sourceText).join("") : joinGlyphs(glyphs);
}

function buildLine(glyphs, x, y, scale = 1) {
  return { y, spans: [{ x, y, scale, glyphs }] };
}

/** Fills a label that has no barcode. The title grows only if none of it is cut off. */
function layOutLargeText(label, area) {
  const countLines = (text) =>
    text ? wrapText(text, Math.floor(area.columnCount / LARGE_TITLE_SCALE)).length : 0;
  const variantLineCount = countLines(label.variantText);
  const isTitleShort =
    variantLineCount <= 1 && countLines(label.name) + variantLineCount <= area.titleLineCount;
  const priceY = area.height - 2 * MARGIN_DOTS - LARGE_PRICE_SCALE * GLYPH_DOTS;
  return [
    ...layOutTitle(label, area, isTitleShort ? LARGE_TITLE_SCALE : 1),
    layOutPrice(label, area.columnCount, priceY, LARGE_PRICE_SCALE),
  ];
}

function layOutTitle(label, { columnCount, titleLineCount }, scale) {
  return wrapTitle(label, Math.floor(columnCount / scale), titleLineCount).map((glyphs, index) =>
    buildLine(glyphs, MARGIN_DOTS, MARGIN_DOTS + index * LINE_DOTS * scale, scale),
  );
}

function wrapTitle({ name, variantText }, columnCount, lineCount) {
  const variantLines = variantText ? wrapText(variantText, columnCount).slice(0, 1) : [];
  const nameLines = wrapText(name, columnCount).slice(0, lineCount - variantLines.length);
  return [...nameLines, ...variantLines];
}

function layOutPrice({ priceText, unitText }, columnCount, y, maxScale) {
  const price = convertToGlyphs(priceText);
  const priceColumns = countColumns(price);
  const [unit] = wrapText(unitText, columnCount - priceColumns);
  const fittingScale = Math.floor((columnCount - countColumns(unit)) / priceColumns);
  const scale = Math.max(1, Math.min(fittingScale, maxScale));
  const unitX = MARGIN_DOTS + priceColumns * scale * COLUMN_DOTS;
  const spans = [
    { x: MARGIN_DOTS, y, scale, glyphs: price },
    { x: unitX, y: y + (scale - 1) * GLYPH_DOTS, scale: 1, glyphs: unit },
  ];
  return { y, spans };
}
