import { MAX_QTY } from "../limits";
import { listActiveVariants } from "../products";
import { addQuantities, subtractQuantities } from "../quantities";

// A count line is `{id, productId, qty, expectedQty}`: `id` is the variant's, and `expectedQty` is
// its recorded level at the moment it was counted.

/** Puts `entries`, each `{id, productId, qty}`, first in `lines`. A null `qty` removes the line. */
export function putCountLines(lines, entries, stockLevels) {
  const newLines = entries
    .filter(({ qty }) => qty !== null)
    .map((entry) => ({ ...entry, expectedQty: stockLevels.get(entry.id)?.qty ?? 0 }));
  const replacedIds = new Set(entries.map(({ id }) => id));
  return [...newLines, ...lines.filter(({ id }) => !replacedIds.has(id))];
}

/** Returns `{id, productId}` for each variant in stock that the count of its product leaves out. */
export function listSkippedVariants(lines, products, stockLevels) {
  const countedIds = new Set(lines.map(({ id }) => id));
  const countedProducts = new Set(lines.flatMap(({ productId }) => products.get(productId) ?? []));
  return [...countedProducts].flatMap((product) =>
    listActiveVariants(product)
      .filter(({ id }) => !countedIds.has(id) && stockLevels.get(id)?.qty > 0)
      .map(({ id }) => ({ id, productId: product.id })),
  );
}

/** Returns the signed difference, or null for a first count, which has nothing to differ from. */
export function getCountDifference(line, stockLevels) {
  const isCounted = Boolean(stockLevels.get(line.id)?.firstStockedAt);
  return isCounted ? subtractQuantities(line.qty, line.expectedQty) : null;
}

/** Builds the `stock.count` payload, carrying over what has moved since each line was counted. */
export function buildCountPayload(lines, stockLevels) {
  return {
    lines: lines.map(({ id, qty, expectedQty }) => {
      const movedQty = subtractQuantities(stockLevels.get(id)?.qty ?? 0, expectedQty);
      return { variantId: id, qty: Math.min(Math.max(addQuantities(qty, movedQty), 0), MAX_QTY) };
    }),
  };
}
