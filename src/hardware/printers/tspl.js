import { Buffer } from "buffer";
import { encode } from "iconv-lite";

import { MODULE_DOTS } from "./barcodeSymbol";
import { layOutLabel } from "./labelLayout";
import { joinGlyphs, removeAccent } from "./printerText";

const BARCODE_TYPES = { EAN13: "EAN13", EAN8: "EAN8", UPC: "UPCA", CODE128: "128" };
const LATIN_FONT = { name: "2", encoding: "windows-1252", quote: "”" };
const CHINESE_FONT = { name: "TSS24.BF2", encoding: "gbk", quote: "＂" };

const encodeCommand = (text, encoding = "ascii") => encode(`${text}\r\n`, encoding);

export function encodeTsplLabels(labels, { size, isRotated = false }) {
  const setup = [
    `SIZE ${size.widthMm} mm,${size.heightMm} mm`,
    "GAP 2 mm,0 mm",
    `DIRECTION ${isRotated ? 0 : 1}`,
    "REFERENCE 0,0",
    "CODEPAGE 1252",
  ];
  return Buffer.concat([
    ...setup.map((command) => encodeCommand(command)),
    ...labels.flatMap((label) => encodeLabel(label, size)),
  ]);
}

function encodeLabel(label, size) {
  const { lines, barcode } = layOutLabel(label, size);
  return [
    encodeCommand("CLS"),
    ...lines.flatMap((line) => line.spans.map(encodeSpan)),
    ...(barcode ? [encodeBarcode(barcode)] : []),
    encodeCommand(`PRINT 1,${label.copies}`),
  ];
}

function encodeSpan({ x, y, scale, glyphs }) {
  const font = glyphs.some((glyph) => glyph.isWide) ? CHINESE_FONT : LATIN_FONT;
  // The Chinese font has no narrow accented letters.
  const getChineseText = ({ text, isWide }) => (isWide ? text : removeAccent(text));
  const text = font === CHINESE_FONT ? glyphs.map(getChineseText).join("") : joinGlyphs(glyphs);
  // A look-alike replaces the quote, because clone firmware may lack the escape sequence.
  const content = text.replaceAll('"', font.quote);
  const command = `TEXT ${x},${y},"${font.name}",0,${scale},${scale},"${content}"`;
  return encodeCommand(command, font.encoding);
}

function encodeBarcode({ symbol: { format, text }, x, y, height }) {
  // The printer adds the check digit of an EAN or UPC code.
  const content = format === "CODE128" ? text.replaceAll('"', '\\["]') : text.slice(0, -1);
  const shape = `${height},0,0,${MODULE_DOTS},${MODULE_DOTS}`;
  return encodeCommand(`BARCODE ${x},${y},"${BARCODE_TYPES[format]}",${shape},"${content}"`);
}
