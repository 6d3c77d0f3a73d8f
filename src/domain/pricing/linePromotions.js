import { allocateAmount } from "../money";
import { assignPromotions, groupByCountPromotion } from "./assignPromotions";
import { countUnits, evaluateCountPromotion, getGroupSize } from "./countPromotions";
import { findPromotionOptions } from "./promotionOptions";

/**
 * Gives each of the sorted `lines` at most one promotion, by setting its `promoId`,
 * `lineDiscount`, `netAmount` and `hint`. Returns the saving of each promotion used.
 */
export function applyLinePromotions(lines, promotions) {
  const entries = lines.map((line) => findPromotionOptions(line, promotions));
  const amountsByPromotion = new Map();
  function discountLine(line, promotion, amount) {
    line.promoId = promotion.id;
    line.lineDiscount = amount;
    line.netAmount -= amount;
    amountsByPromotion.set(promotion, (amountsByPromotion.get(promotion) ?? 0) + amount);
  }

  for (const [promotion, pooledLines] of assignPromotions(entries)) {
    const { saving, weights } = evaluateCountPromotion(promotion, pooledLines);
    if (saving === 0) continue;
    allocateAmount(saving, weights).forEach((share, index) => {
      if (weights[index] > 0) discountLine(pooledLines[index], promotion, share);
    });
  }
  for (const { line, timedPromotion, timedSaving } of entries) {
    if (line.promoId === null && timedPromotion) discountLine(line, timedPromotion, timedSaving);
  }
  addHints(entries);
  return Array.from(amountsByPromotion, ([promotion, amount]) =>
    buildPromotionSaving(promotion, amount),
  );
}

export function buildPromotionSaving(promotion, amount) {
  return { kind: "promotion", promoId: promotion.id, amount };
}

/** Marks one line of each incomplete group with the number of units that would complete it. */
function addHints(entries) {
  for (const [promotion, candidates] of groupByCountPromotion(entries)) {
    const lines = candidates
      .map((entry) => entry.line)
      .filter((line) => line.promoId === null || line.promoId === promotion.id);
    const unitCount = countUnits(lines);
    const groupSize = getGroupSize(promotion.params);
    const isMinQtyReached = promotion.params.minQty && unitCount >= groupSize;
    if (unitCount % groupSize === 0 || isMinQtyReached) continue;
    lines.at(-1).hint = { promoId: promotion.id, missingQty: groupSize - (unitCount % groupSize) };
  }
}
