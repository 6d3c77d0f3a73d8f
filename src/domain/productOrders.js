import { getCountedStock, getLowestPrice, listActiveVariants } from "./products";

const SORT_KEY_GETTERS = {
  name: null,
  newest: (product) => -Date.parse(product.createdAt),
  lowestPrice: getLowestPrice,
  highestPrice: (product) => -getLowestPrice(product),
  lowestStock: (product, stockLevels) =>
    getCountedStock(listActiveVariants(product), stockLevels) ?? Number.MAX_VALUE,
};

export const PRODUCT_ORDERS = Object.keys(SORT_KEY_GETTERS);

/** `products` must be sorted by name, which then breaks ties. */
export function sortProducts(products, order, stockLevels) {
  const getSortKey = SORT_KEY_GETTERS[order];
  if (!getSortKey) return products;
  return products
    .map((product) => ({ product, key: getSortKey(product, stockLevels) }))
    .sort((a, b) => a.key - b.key)
    .map(({ product }) => product);
}
