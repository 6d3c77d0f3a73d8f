import { decode, encode } from "iconv-lite";

// A glyph is `{text, sourceText, bytes, isWide}`. A Windows-1252 glyph is one byte and one column
// wide, and a GBK glyph is two of each. `sourceText` is the character that `text` stands for.

const SUBSTITUTES = { "−": "-", "₹": "Rs", "₩": "W", "₱": "P", "₫": "d", ł: "l", Ł: "L", đ: "d" };
// Control characters would reach the printer as commands.
const BLANK_PATTERN = /[\s\x00-\x1f\x7f-\x9f]/;
// Emoji, with the selector and the joiner that combine them. They are omitted, not replaced by "?".
const EMOJI_PATTERN = /[\u{1f000}-\u{1faff}]|\ufe0f|\u200d/gu;
const glyphsByCharacter = new Map();

function findGlyph(text) {
  for (const encoding of ["windows-1252", "gbk"]) {
    const bytes = encode(text, encoding);
    if (decode(bytes, encoding) === text) {
      return { text, bytes: [...bytes], isWide: bytes.length === 2 };
    }
  }
  return null;
}

function getGlyphs(character) {
  if (!glyphsByCharacter.has(character)) {
    const sourceText = BLANK_PATTERN.test(character) ? " " : character;
    const glyphs = [...(SUBSTITUTES[sourceText] ?? sourceText)].map((text, index) => ({
      ...(findGlyph(text) ?? findGlyph(removeAccent(text)) ?? findGlyph("?")),
      sourceText: index === 0 ? sourceText : "",
    }));
    glyphsByCharacter.set(character, glyphs);
  }
  return glyphsByCharacter.get(character);
}

export function removeAccent(character) {
  return [...character.normalize("NFD")][0];
}

/** Returns the glyphs that a thermal printer prints for `text`. */
export function convertToGlyphs(text) {
  const glyphs = [];
  const plainText = text.normalize("NFC").replace(EMOJI_PATTERN, "");
  for (const character of plainText) glyphs.push(...getGlyphs(character));
  return glyphs;
}

export function countColumns(glyphs) {
  return glyphs.reduce((total, glyph) => total + glyph.bytes.length, 0);
}

export function joinGlyphs(glyphs) {
  return glyphs.map((glyph) => glyph.text).join("");
}

/** Splits `text` into lines of glyphs, after a space or a Chinese character where there is one. */
export function wrapText(text, columnCount) {
  const lines = [];
  let line = [];
  let usedColumns = 0;
  for (const glyph of convertToGlyphs(text)) {
    if (usedColumns + glyph.bytes.length > columnCount) {
      const breakIndex = isBreakPoint(glyph) ? 0 : line.findLastIndex(isBreakPoint) + 1;
      lines.push(line);
      line = breakIndex > 0 ? line.splice(breakIndex) : [];
      usedColumns = countColumns(line);
      if (glyph.text === " ") continue;
    }
    line.push(glyph);
    usedColumns += glyph.bytes.length;
  }
  return [...lines, line];
}

function isBreakPoint(glyph) {
  return glyph.isWide || glyph.text === " ";
}
