import { v4 as generateId } from "uuid";

import { NICHES } from "./niches";

// A draft is a variant in the product form, with its numbers as typed text.

// `server/awning/products/schemas.py` enforces the same value.
export const MAX_VARIANTS = 400;

const OPTION_SEPARATOR = /[,，、]/;
const LETTER_SIZES = ["XXS", "XS", "S", "M", "L", "XL", "XXL", "2XL", "XXXL", "3XL", "4XL", "5XL"];
const SIZED_CATEGORIES = ["tops", "shoes"];

/** Tells whether a store of `niche` usually sells its products in sizes and colours. */
export function hasSizedGoods(niche) {
  return Boolean(NICHES[niche]?.categories.some((name) => SIZED_CATEGORIES.includes(name)));
}

export function createVariantDraft(attrs = {}, barcode = "") {
  return { id: generateId(), attrs, barcodes: [barcode], price: "", stock: "", initialStock: "" };
}

export function hasOptions(drafts) {
  return drafts.length > 1 || Object.values(drafts[0].attrs).some(Boolean);
}

/** Returns the distinct values of `attribute`, "size" or "color". A missing one is "". */
export function listOptions(drafts, attribute) {
  return [...new Set(drafts.map((draft) => draft.attrs[attribute] ?? ""))];
}

/**
 * Returns a `{title, cells}` row for each colour, with a `{label, attrs, variants}` cell for each
 * size. Without sizes, one untitled row has a cell for each colour.
 */
export function buildMatrixRows(variants) {
  const sizes = sortSizes(listOptions(variants, "size"));
  const colors = listOptions(variants, "color");
  const buildCell = (label, attrs) => ({ label, attrs, variants: filterByAttrs(variants, attrs) });
  if (!sizes.some(Boolean)) {
    return [{ title: "", cells: colors.map((color) => buildCell(color, { size: "", color })) }];
  }
  return colors.map((color) => ({
    title: color,
    cells: sizes.map((size) => buildCell(size, { size, color })),
  }));
}

/** Returns the value of `attribute` that equals `text` in any letter case. */
export function findOption(drafts, attribute, text) {
  return listOptions(drafts, attribute).find((value) => value.toLowerCase() === text.toLowerCase());
}

export function filterByAttrs(variants, { size, color }) {
  return variants.filter(
    ({ attrs }) => (attrs.size ?? "") === size && (attrs.color ?? "") === color,
  );
}

/** Adds the comma-separated values in `texts`, which is `{size, color}`. */
export function addTypedOptions(drafts, texts) {
  let newDrafts = drafts;
  for (const [attribute, text] of Object.entries(texts)) {
    const values = text.split(OPTION_SEPARATOR).map((value) => value.trim());
    for (const value of values.filter(Boolean)) newDrafts = addOption(newDrafts, attribute, value);
  }
  return newDrafts;
}

/** The first value of `attribute` goes to the existing drafts, which keep their stock. */
export function addOption(drafts, attribute, value) {
  const values = listOptions(drafts, attribute);
  if (findOption(drafts, attribute, value)) return drafts;
  if (!values.some(Boolean)) return drafts.map((draft) => setOption(draft, attribute, value));

  const otherAttribute = attribute === "size" ? "color" : "size";
  const newDrafts = listOptions(drafts, otherAttribute).map((otherValue) =>
    createVariantDraft({ [attribute]: value, [otherAttribute]: otherValue }),
  );
  return [...drafts, ...newDrafts];
}

/** Removing the last value of `attribute` keeps its drafts, so a product always has a variant. */
export function removeOption(drafts, attribute, value) {
  const otherDrafts = drafts.filter((draft) => draft.attrs[attribute] !== value);
  return otherDrafts.length > 0
    ? otherDrafts
    : drafts.map((draft) => setOption(draft, attribute, ""));
}

/** Sorts `sizes` if all are letter sizes or all are numbers. Any others keep their order. */
function sortSizes(sizes) {
  const getLetterIndex = (size) => LETTER_SIZES.indexOf(size.toUpperCase());
  if (sizes.every((size) => getLetterIndex(size) >= 0)) {
    return sizes.sort((a, b) => getLetterIndex(a) - getLetterIndex(b));
  }
  return sizes.every((size) => Number(size) >= 0) ? sizes.sort((a, b) => a - b) : sizes;
}

function setOption(draft, attribute, value) {
  return { ...draft, attrs: { ...draft.attrs, [attribute]: value } };
}
