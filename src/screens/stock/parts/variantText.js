import { getVariantName } from "../../../domain/products";

/** Returns the product's name, with the size and colour of `variantId` if it has them. */
export function describeVariant(product, variantId) {
  const variant = product.variants.find(({ id }) => id === variantId);
  return variant ? getVariantName(product, variant) : product.name;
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
