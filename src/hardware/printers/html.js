import escapeHtml from "escape-html";

import { buildBarcodePath, createBarcodeSymbol, getBarcodeWidth } from "./barcodeSymbol";
import { getSpanAttributes, getSpanText, layOutLabel } from "./labelLayout";

/** One label of an A4 sheet with three columns and eight rows. */
export const SHEET_LABEL_SIZE = { widthMm: 63.5, heightMm: 33.9, hasSystemFonts: true };

const LABELS_PER_SHEET = 24;
const RECEIPT_BARCODE_HEIGHT = 48;
const RECEIPT_CSS = `
  body { width: 72mm; margin: 4mm auto; font-size: 13px; overflow-wrap: anywhere }
  p { margin: 2px 0; white-space: pre-wrap }
  hr { border: 0; border-top: 1px dashed }
  svg { display: block; margin: 12px auto 0 }
  .pair { display: flex; justify-content: space-between; gap: 8px }
  .center { text-align: center }
  .emphasized { font-size: 17px; font-weight: 700 }`;
const SHEET_CSS = `
  @page { size: A4; margin: 0 }
  body { margin: 0 }
  section { display: grid; grid-template-columns: repeat(3, 63.5mm); column-gap: 2.5mm;
    padding: 12.9mm 0 0 7.25mm }
  section + section { break-before: page }
  svg { width: 63.5mm; height: 33.9mm }`;

export function buildReceiptHtml(rows, title) {
  return buildPage(title, RECEIPT_CSS, rows.map(buildRowHtml));
}

export function buildLabelSheetHtml(labels, title) {
  const images = labels.flatMap((label) => Array(label.copies).fill(buildLabelSvg(label)));
  const sheets = [];
  for (let start = 0; start < images.length; start += LABELS_PER_SHEET) {
    sheets.push(`<section>${images.slice(start, start + LABELS_PER_SHEET).join("")}</section>`);
  }
  return buildPage(title, SHEET_CSS, sheets);
}

function buildPage(title, css, elements) {
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title><style>html { font-family: sans-serif }${css}</style></head>
<body>${elements.join("")}</body></html>`;
}

function buildRowHtml(row) {
  if (row.type === "rule") return "<hr>";
  const classNames = [row.type, row.align, row.isEmphasized && "emphasized"].filter(Boolean);
  const texts = row.type === "pair" ? [row.label, row.value] : [row.text];
  const spans = texts.map((text) => `<span>${escapeHtml(text)}</span>`).join("");
  const symbol = row.type === "barcode" && createBarcodeSymbol(row.text);
  return `${symbol ? buildBarcodeSvg(symbol) : ""}<p class="${classNames.join(" ")}">${spans}</p>`;
}

function buildBarcodeSvg(symbol) {
  const height = RECEIPT_BARCODE_HEIGHT;
  const path = buildBarcodePath(symbol, { height });
  return `<svg width="${getBarcodeWidth(symbol)}" height="${height}"><path d="${path}"/></svg>`;
}

function buildLabelSvg(label) {
  const { width, height, lines, barcode } = layOutLabel(label, SHEET_LABEL_SIZE);
  const texts = lines.flatMap((line) => line.spans.map(buildSpanSvg)).join("");
  const bars = barcode ? `<path d="${buildBarcodePath(barcode.symbol, barcode)}"/>` : "";
  return `<svg viewBox="0 0 ${width} ${height}">${texts}${bars}</svg>`;
}

function buildSpanSvg(span) {
  const { x, y, fontSize, fontWeight } = getSpanAttributes(span);
  const text = escapeHtml(getSpanText(span, SHEET_LABEL_SIZE));
  return `<text x="${x}" y="${y}" font-size="${fontSize}" font-weight="${fontWeight}">${text}</text>`;
}
