import { v4 as generateId } from "uuid";

// A draft is a variant in the product form, with its numbers as typed text.

// `server/awning/products/schemas.py` enforces the same value.
export const MAX_VARIANTS = 400;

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

/** The first value of `attribute` goes to the existing drafts, which keep their stock. */
export function addOption(drafts, attribute, value) {
  const values = listOptions(drafts, attribute);
  if (values.some((other) => other.toLowerCase() === value.toLowerCase())) return drafts;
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

function setOption(draft, attribute, value) {
  return { ...draft, attrs: { ...draft.attrs, [attribute]: value } };
}
