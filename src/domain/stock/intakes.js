import { Big } from "big.js";
import { v4 as generateId } from "uuid";

import { roundAmount } from "../money";
import { calculateMargin } from "../productPrices";
import { getLowestPrice } from "../products";
import { createIntakeLine, listAllocations } from "./intakeLines";
import { convertToLargestUnit, roundUnitCost } from "./intakeUnits";

export function createIntakeDraft(fields) {
  return { id: generateId(), supplierId: null, lines: [], ...fields };
}

/** Returns the line that receives a purchase item, at the product's current `mainUnitCost`. */
export function convertPurchaseItem({ id, qty, product }, mainUnitCost = null) {
  const figures = convertToLargestUnit(product, qty);
  const cost = mainUnitCost && roundUnitCost(Big(mainUnitCost).times(figures.factor));
  return createIntakeLine({ ...figures, cost, productId: product.id, variantId: id });
}

/** Returns `{variantId, productId, isNewProduct}` for each received variant without a count. */
export function listUncountedVariants(lines, stockLevels) {
  const entriesByVariantId = new Map();
  for (const line of lines) {
    const { productId, isNewProduct } = line;
    for (const { variantId } of listAllocations(line)) {
      const isCounted = Boolean(stockLevels.get(variantId)?.firstStockedAt);
      if (!isCounted) entriesByVariantId.set(variantId, { variantId, productId, isNewProduct });
    }
  }
  return [...entriesByVariantId.values()];
}

/** Builds the `intake.confirm` payload. `shelfQuantities` maps variant ids to opening stock. */
export function buildIntakePayload(draft, stockLevels, shelfQuantities = {}) {
  return {
    id: draft.id,
    supplierId: draft.supplierId,
    lines: draft.lines.map((line) => {
      const { qty, unit, factor, cost, noteName, noteUnit } = line;
      return { qty, unit, factor, cost, noteName, noteUnit, allocations: listAllocations(line) };
    }),
    openingCounts: listUncountedVariants(draft.lines, stockLevels).map(({ variantId }) => ({
      variantId,
      qty: shelfQuantities[variantId] ?? 0,
    })),
  };
}

/** Returns one label for each unit received, and one for each weighed line. */
export function listReceivedLabels(lines, products) {
  const copiesByVariantId = new Map();
  for (const line of lines) {
    for (const { variantId, qty } of listAllocations(line)) {
      const copies = products.get(line.productId)?.weighed ? 1 : Math.ceil(qty);
      copiesByVariantId.set(variantId, (copiesByVariantId.get(variantId) ?? 0) + copies);
    }
  }
  return Array.from(copiesByVariantId, ([variantId, copies]) => ({ variantId, copies }));
}

/** Returns the new cost per main unit and the margin that it leaves, or null if it did not rise. */
export function findCostRise(line, product, previousCost, isTaxIncluded) {
  if (!line.cost || !line.factor || !previousCost) return null;
  const cost = roundUnitCost(Big(line.cost).div(line.factor));
  const price = getLowestPrice(product);
  if (roundAmount(cost) <= roundAmount(previousCost) || price === 0) return null;
  const { marginPct } = calculateMargin(price, cost, isTaxIncluded ? product.taxRate : 0);
  return { previousCost, cost, price, marginPct };
}
