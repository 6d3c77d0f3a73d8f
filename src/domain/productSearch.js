import { memoizeByRecord } from "./memoize";
import { getVariantLabel, listActiveVariants } from "./products";
import { createTextMatcher, normalizeSearchText } from "./textSearch";

const getSearchEntry = memoizeByRecord((product) => {
  const variantTexts = listActiveVariants(product).map(
    (variant) => `${variant.barcodes.join(" ")} ${getVariantLabel(variant)}`,
  );
  const text = `${product.name} ${product.nameInitials} ${variantTexts.join(" ")}`;
  return { product, text: normalizeSearchText(text).replaceAll("\n", " ") };
});

/** Returns `products`, sorted by name, and their search `texts` at the same indexes. */
const getSearchIndex = memoizeByRecord((productsById) => {
  const entries = Array.from(productsById.values(), getSearchEntry);
  // The text starts with the name.
  entries.sort((a, b) => (a.text < b.text ? -1 : 1));
  // Cut from one string, the texts are adjacent in memory, which makes a search faster.
  const joinedText = entries.map((entry) => entry.text).join("\n");
  return { products: entries.map((entry) => entry.product), texts: joinedText.split("\n") };
});

/** Returns the products whose name, initials, barcodes, sizes or colours match `query`, by name. */
export function searchProducts(productsById, query, { isArchived = false } = {}) {
  const isMatch = createTextMatcher(query);
  const { products, texts } = getSearchIndex(productsById);
  return products.filter(
    (product, index) => isMatch(texts[index]) && product.isArchived === isArchived,
  );
}
