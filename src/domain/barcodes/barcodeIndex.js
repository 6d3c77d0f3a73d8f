import { listActiveVariants } from "../products";
import { listActiveUnits } from "../units";
import { getBarcodeKey, isValidGtin } from "./gtin";

const SHORT_GTIN_LENGTH = 8;

/**
 * Returns `findByBarcode(products, barcode)`, which gives `{product, variant, unit}` or null.
 * `variant` is null for the barcode of a secondary unit. The index follows the immutable
 * `products` map by adding only the products that changed.
 */
export function createBarcodeIndex() {
  let indexedProducts = new Map();
  const productIdsBySpelling = new Map();

  // Check digits are slow to verify for a whole store at start-up, so the index holds barcodes as
  // written and a lookup tries each spelling. Only 8-digit forms are not a suffix of their key.
  function indexBarcode(barcode, productId) {
    const spelling = barcode.length === SHORT_GTIN_LENGTH ? getBarcodeKey(barcode) : barcode;
    productIdsBySpelling.set(spelling, productId);
  }

  function indexProduct(product) {
    if (product.isArchived || indexedProducts.get(product.id) === product) return;
    for (const variant of listActiveVariants(product)) {
      for (const barcode of variant.barcodes) indexBarcode(barcode, product.id);
    }
    for (const { barcode } of listActiveUnits(product)) {
      if (barcode) indexBarcode(barcode, product.id);
    }
  }

  return function findByBarcode(products, barcode) {
    if (products !== indexedProducts) products.forEach(indexProduct);
    indexedProducts = products;
    const key = getBarcodeKey(barcode);
    const spelling = listSpellings(key).find((text) => productIdsBySpelling.has(text));
    if (spelling === undefined) return null;
    const match = matchProduct(products.get(productIdsBySpelling.get(spelling)), key);
    if (match) return match;

    // The indexed product has given up the barcode, and an unchanged product may hold it.
    productIdsBySpelling.clear();
    indexedProducts = new Map();
    return findByBarcode(products, barcode);
  };
}

function listSpellings(key) {
  return isValidGtin(key) ? [key, key.replace(/^0/, ""), key.replace(/^00/, "")] : [key];
}

function matchProduct(product, key) {
  if (!product || product.isArchived) return null;
  const isMatch = (barcode) => barcode !== null && getBarcodeKey(barcode) === key;
  const variant = listActiveVariants(product).find(({ barcodes }) => barcodes.some(isMatch));
  if (variant) return { product, variant, unit: null };
  const unit = listActiveUnits(product).find(({ barcode }) => isMatch(barcode));
  return unit ? { product, variant: null, unit } : null;
}
