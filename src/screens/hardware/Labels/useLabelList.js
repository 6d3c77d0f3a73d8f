import { useMemo, useState } from "react";

import { getUnitPrice, listActiveVariants } from "../../../domain/products";
import { useCollection, useRegister } from "../../../hooks/useRegister";

/** Returns the `{id, product, variant}` of each active variant of `products`. */
export function listVariantItems(products) {
  return products.flatMap((product) =>
    listActiveVariants(product).map((variant) => ({ id: variant.id, product, variant })),
  );
}

/**
 * Holds the variants to label and their `copies`. It starts from the route's `items` or
 * `productIds`, or else from the prices that changed since their last label.
 */
export function useLabelList(params = {}) {
  const { labelPrices } = useRegister();
  const products = useCollection("products");
  const itemsById = useMemo(
    () => new Map(listVariantItems([...products.values()]).map((item) => [item.id, item])),
    [products],
  );
  const [copiesById, setCopiesById] = useState(() =>
    countInitialCopies(params, [...itemsById.values()], labelPrices.getState()),
  );

  const items = [...copiesById]
    .filter(([id]) => itemsById.has(id))
    .map(([id, copies]) => ({ ...itemsById.get(id), copies }));
  const listedProductIds = new Set(items.map(({ product }) => product.id));

  /** A listed product keeps its copies, and a new one gets a copy of each variant. */
  function setProductIds(productIds) {
    const nextIds = new Set(productIds);
    const keptItems = items.filter(({ product }) => nextIds.has(product.id));
    const newIds = productIds.filter((id) => !listedProductIds.has(id));
    const newItems = listVariantItems(newIds.map((id) => products.get(id)));
    setCopiesById(new Map([...keptItems, ...newItems].map(({ id, copies = 1 }) => [id, copies])));
  }

  return {
    items,
    productIds: [...listedProductIds],
    setProductIds,
    getCopies: (id) => copiesById.get(id) ?? 0,
    setCopies: (id, copies) => setCopiesById((current) => new Map(current).set(id, copies)),
    addCopy: (id) => setCopiesById((current) => addCopies(new Map(current), id, 1)),
    clearItems: () => setCopiesById(new Map()),
  };
}

function addCopies(copiesById, id, copies) {
  return copiesById.set(id, (copiesById.get(id) ?? 0) + copies);
}

function countInitialCopies({ items, productIds }, allItems, labelPrices) {
  // A browser reload turns a route's arrays into text.
  if (Array.isArray(items)) {
    const addItem = (counts, item) => addCopies(counts, item.variantId, Math.ceil(item.copies));
    return items.reduce(addItem, new Map());
  }
  const selectedIds = productIds && new Set(String(productIds).split(","));
  function isListed({ id, product, variant }) {
    if (selectedIds) return selectedIds.has(product.id);
    const isChanged = id in labelPrices && labelPrices[id] !== getUnitPrice(product, variant);
    return isChanged && !product.isArchived;
  }
  return new Map(allItems.filter(isListed).map(({ id }) => [id, 1]));
}
