import { addQuantities } from "../../domain/quantities";

const LEVEL_DEFAULTS = { qty: 0, firstStockedAt: null, lastSoldAt: null };

export const inventoryProjections = {
  "stock.count": (draft, { payload, occurredAt }) => {
    for (const line of payload.lines) setCountedStock(draft, line, occurredAt);
  },
  "stock.adjust": (draft, { payload }) => moveStock(draft, payload.variantId, payload.qty),
};

export function setCountedStock(draft, { variantId, qty }, occurredAt) {
  const level = getStockLevel(draft, variantId);
  const firstStockedAt = level.firstStockedAt ?? occurredAt;
  draft.putRecord("stockLevels", { ...level, qty, firstStockedAt });
}

export function getStockLevel(draft, variantId) {
  return draft.getRecord("stockLevels", variantId) ?? { id: variantId, ...LEVEL_DEFAULTS };
}

/** Adds the signed `qty`, in main units, and sets any further `fields` of the level. */
export function moveStock(draft, variantId, qty, fields = {}) {
  const level = getStockLevel(draft, variantId);
  draft.putRecord("stockLevels", { ...level, ...fields, qty: addQuantities(level.qty, qty) });
}
