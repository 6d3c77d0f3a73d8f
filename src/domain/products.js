import { addQuantities } from "./quantities";

export function listActiveVariants(product) {
  return product.variants.filter((variant) => !variant.isArchived);
}

export function getVariantLabel(variant) {
  return [variant.attrs.size, variant.attrs.color].filter(Boolean).join(" / ");
}

export function getVariantName(product, variant) {
  return [product.name, getVariantLabel(variant)].filter(Boolean).join(" · ");
}

/** Returns the price of one `unit`, which is a secondary unit, or null for the main unit. */
export function getUnitPrice(product, variant, unit = null) {
  const mainUnitPrice = variant.price ?? product.price;
  return unit ? (unit.price ?? mainUnitPrice * unit.factor) : mainUnitPrice;
}

export function getLowestPrice(product) {
  const prices = listActiveVariants(product).map((variant) => getUnitPrice(product, variant));
  return prices.length > 0 ? Math.min(...prices) : product.price;
}

/** Returns the total stock of `variants`, or null when none has been counted or received. */
export function getCountedStock(variants, stockLevels) {
  const levels = variants
    .map((variant) => stockLevels.get(variant.id))
    .filter((level) => level?.firstStockedAt);
  return levels.length === 0 ? null : levels.map((level) => level.qty).reduce(addQuantities);
}

export function hasBeenSold(product, stockLevels) {
  return product.variants.some((variant) => stockLevels.get(variant.id)?.lastSoldAt);
}
