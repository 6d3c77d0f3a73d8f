import { createBarcodeSymbol, getBarcodeWidth, MODULE_DOTS } from "./barcodeSymbol";
import { layOutLabel, LINE_DOTS } from "./labelLayout";
import { convertToGlyphs, countColumns, wrapText } from "./printerText";

const [LF, ESC, FS, GS] = [0x0a, 0x1b, 0x1c, 0x1d];
const LATIN_MODE = [FS, 0x2e, ESC, 0x74, 16];
const CHINESE_MODE = [ESC, 0x74, 0, FS, 0x26];
const RESET = [ESC, 0x40, ESC, 0x4d, 0, ...LATIN_MODE];
// The blank lines carry the text past the tear bar of a printer without a cutter.
const FEED_AND_CUT = [LF, LF, LF, GS, 0x56, 0x42, 0];
const DRAWER_PULSE = [ESC, 0x70, 0, 0x19, 0xfa];
const NEXT_LABEL = [GS, 0x0c];
const RECEIPT_BARCODE_DOTS = 48;

const setAlignment = (align) => [ESC, 0x61, align === "center" ? 1 : 0];
const setBold = (isBold) => [ESC, 0x45, isBold ? 1 : 0];
const setSize = (width, height) => [GS, 0x21, ((width - 1) << 4) | (height - 1)];
const setLineSpacing = (dots) => [ESC, 0x33, dots];

/** Encodes the `rows` of a receipt layout for paper that holds `columnCount` characters. */
export function encodeReceipt(rows, { columnCount, opensDrawer = false }) {
  return concatenateBytes([
    RESET,
    opensDrawer ? DRAWER_PULSE : [],
    ...rows.flatMap((row) => encodeRow(row, columnCount)),
    rows.length > 0 ? FEED_AND_CUT : [],
  ]);
}

export function encodeEscPosLabels(labels, { size }) {
  const chunks = labels.flatMap((label) => {
    const { lines, barcode } = layOutLabel(label, size);
    const elements = [...lines, barcode].filter(Boolean).sort((a, b) => a.y - b.y);
    const bytes = concatenateBytes([...elements.flatMap(encodeLabelElement), NEXT_LABEL]);
    return Array(label.copies).fill(bytes);
  });
  return concatenateBytes([RESET, setLineSpacing(LINE_DOTS), ...chunks]);
}

function encodeLabelElement({ spans, symbol, x, height }) {
  if (symbol) return encodeBarcode(symbol, height, x);
  const encodeSpan = ({ glyphs, scale }) => [setSize(scale, scale), encodeGlyphs(glyphs)];
  return [...spans.flatMap(encodeSpan), [LF]];
}

function encodeRow(row, columnCount) {
  const chunks = layOutRow(row, columnCount).map((line) => [...encodeGlyphs(line), LF]);
  if (row.isEmphasized) {
    chunks.unshift(setBold(true), setSize(1, 2));
    chunks.push(setBold(false), setSize(1, 1));
  }
  const symbol = row.type === "barcode" && createBarcodeSymbol(row.text);
  if (symbol) chunks.unshift(...encodeBarcode(symbol, RECEIPT_BARCODE_DOTS));
  if (row.align !== "center") return chunks;
  return [setAlignment("center"), ...chunks, setAlignment("left")];
}

function layOutRow(row, columnCount) {
  if (row.type === "rule") return [convertToGlyphs("-".repeat(columnCount))];
  if (row.type !== "pair") return wrapText(row.text, columnCount);

  const lines = wrapText(row.label, columnCount);
  for (const value of wrapText(row.value, columnCount)) {
    const freeColumns = columnCount - countColumns(value);
    if (countColumns(lines.at(-1)) >= freeColumns) lines.push([]);
    const line = lines.at(-1);
    line.push(...convertToGlyphs(" ".repeat(freeColumns - countColumns(line))), ...value);
  }
  return lines;
}

function encodeGlyphs(glyphs) {
  const bytes = [];
  glyphs.forEach((glyph, index) => {
    if (glyph.isWide && !glyphs[index - 1]?.isWide) bytes.push(...CHINESE_MODE);
    bytes.push(...glyph.bytes);
    if (glyph.isWide && !glyphs[index + 1]?.isWide) bytes.push(...LATIN_MODE);
  });
  return bytes;
}

/** Uses a raster image, because cheap 58 mm printers lack the barcode command. */
function encodeBarcode(symbol, height, leftDots = 0) {
  const width = leftDots + getBarcodeWidth(symbol);
  const row = new Uint8Array(Math.ceil(width / 8));
  for (let x = leftDots; x < width; x += 1) {
    const isBlack = symbol.modules[Math.floor((x - leftDots) / MODULE_DOTS)] === "1";
    if (isBlack) row[x >> 3] |= 0x80 >> (x % 8);
  }
  return [[GS, 0x76, 0x30, 0, row.length, 0, height, 0], ...Array(height).fill(row)];
}

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
