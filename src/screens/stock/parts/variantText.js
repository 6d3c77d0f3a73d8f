import { getVariantLabel, getVariantName } from "../../../domain/products";

/** Returns the size and colour of `variantId`, or "". */
export function findVariantLabel(product, variantId) {
  const variant = product.variants.find(({ id }) => id === variantId);
  return variant ? getVariantLabel(variant) : "";
}

/** Returns the product's name, with the size and colour of `variantId` if it has them. */
export function describeVariant(product, variantId) {
  const variant = product.variants.find(({ id }) => id === variantId);
  return variant ? getVariantName(product, variant) : product.name;
}

/** Returns an intake line's name and size as its delivery note has them, or "". */
export function getNoteText({ noteName, noteSize }) {
  return [noteName, noteSize].filter(Boolean).join(" · ");
}

/** Adds `product` and `name` to each item, and drops one whose product has not synced yet. */
export function attachProducts(items, products) {
  return items.flatMap((item) => {
    const product = products.get(item.productId);
    const id = item.id ?? item.variantId;
    return product
      ? { ...item, id, product, name: describeVariant(product, item.variantId ?? id) }
      : [];
  });
}
