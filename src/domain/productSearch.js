import { memoizeByRecord } from "./memoize";
import { createTextMatcher, normalizeSearchText } from "./textSearch";

const getSearchEntry = memoizeByRecord((product) => {
  const barcodes = product.variants.map((variant) => variant.barcodes.join(" ")).join(" ");
  const text = `${product.name} ${product.nameInitials} ${barcodes}`;
  return { product, text: normalizeSearchText(text) };
});

// The text starts with the name, so this also sorts by name.
const getSortedEntries = memoizeByRecord((products) =>
  Array.from(products.values(), getSearchEntry).sort((a, b) => (a.text < b.text ? -1 : 1)),
);

/** Returns the products whose name, pinyin initials or barcodes match `query`, sorted by name. */
export function searchProducts(products, query, { isArchived = false } = {}) {
  const isMatch = createTextMatcher(query);
  return getSortedEntries(products)
    .filter((entry) => isMatch(entry.text) && entry.product.isArchived === isArchived)
    .map((entry) => entry.product);
}
