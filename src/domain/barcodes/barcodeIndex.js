import { listActiveVariants } from "../products";
import { listActiveUnits } from "../units";
import { getBarcodeKey } from "./gtin";

/**
 * Returns `findByBarcode(products, barcode)`, which gives `{product, variant, unit}` or null.
 * `variant` is null for the barcode of a secondary unit. The index follows the immutable
 * `products` map by adding only the products that changed.
 */
export function createBarcodeIndex() {
  let indexedProducts = new Map();
  const productIdsByKey = new Map();

  function updateIndex(products) {
    if (products === indexedProducts) return;
    products.forEach((product) => {
      if (indexedProducts.get(product.id) === product) return;
      for (const { key } of listBarcodeEntries(product)) productIdsByKey.set(key, product.id);
    });
    indexedProducts = products;
  }

  return function findByBarcode(products, barcode) {
    updateIndex(products);
    const key = getBarcodeKey(barcode);
    if (!productIdsByKey.has(key)) return null;
    const product = products.get(productIdsByKey.get(key));
    const entry = product && listBarcodeEntries(product).find((item) => item.key === key);
    if (entry) return { product, variant: entry.variant, unit: entry.unit };

    // The indexed product has given up the barcode, and an unchanged product may hold it.
    productIdsByKey.clear();
    indexedProducts = new Map();
    return findByBarcode(products, barcode);
  };
}

function listBarcodeEntries(product) {
  const entries = [];
  if (product.isArchived) return entries;
  for (const variant of listActiveVariants(product)) {
    for (const barcode of variant.barcodes) {
      entries.push({ key: getBarcodeKey(barcode), variant, unit: null });
    }
  }
  for (const unit of listActiveUnits(product)) {
    if (unit.barcode) entries.push({ key: getBarcodeKey(unit.barcode), variant: null, unit });
  }
  return entries;
}
