import { MAX_QTY } from "../limits";
import { addQuantities, subtractQuantities } from "../quantities";

// A count line is `{id, productId, qty, expectedQty}`: `id` is the variant's, and `expectedQty` is
// its recorded level at the moment it was counted.

/** Returns `lines` with `line` first, in place of any earlier line for its variant. */
export function putCountLine(lines, line) {
  return [line, ...lines.filter(({ id }) => id !== line.id)];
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
