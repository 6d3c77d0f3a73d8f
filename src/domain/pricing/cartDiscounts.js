import { allocateAmount, calculatePercentage, sumAmounts } from "../money";
import { buildPromotionSaving } from "./linePromotions";
import { getProductIdSet } from "./promotionOptions";

// Each `apply` function lowers the `netAmount` of `lines` and returns the saving.

export function sumNetAmounts(lines) {
  return sumAmounts(lines, (line) => line.netAmount);
}

/** `discount` is `{percent}` or `{amount}`; it is capped at what the lines still cost. */
export function applyDiscount(lines, kind, discount) {
  const remainingAmount = sumNetAmounts(lines);
  const requestedAmount = discount.amount ?? calculatePercentage(remainingAmount, discount.percent);
  const amount = Math.min(requestedAmount, remainingAmount);
  const weights = lines.map((line) => line.netAmount);
  allocateAmount(amount, weights).forEach((share, index) => {
    lines[index].netAmount -= share;
  });
  return { kind, amount };
}

/** Applies the best spend-off. Without one, `hint` tells how near the closest threshold is. */
export function applySpendOff(lines, promotions) {
  const [best] = promotions
    .filter((promotion) => promotion.type === "spend_off")
    .map((promotion) => evaluateSpendOff(promotion, lines))
    .filter((offer) => offer.lines.length > 0)
    .sort((a, b) => b.amount - a.amount || a.missingAmount - b.missingAmount);
  if (!best) return { savings: [], hint: null };
  if (best.amount === 0) {
    return { savings: [], hint: { promoId: best.promotion.id, missingAmount: best.missingAmount } };
  }
  applyDiscount(best.lines, "promotion", { amount: best.amount });
  return { savings: [buildPromotionSaving(best.promotion, best.amount)], hint: null };
}

function evaluateSpendOff(promotion, cartLines) {
  const { thresholdAmount, discountAmount, isRepeatable } = promotion.params;
  const productIds = getProductIdSet(promotion);
  const lines = cartLines.filter((line) => productIds.size === 0 || productIds.has(line.productId));
  const spentAmount = sumNetAmounts(lines);
  const reachedCount = Math.floor(spentAmount / thresholdAmount);
  const count = isRepeatable ? reachedCount : Math.min(reachedCount, 1);
  const amount = Math.min(count * discountAmount, spentAmount);
  return { promotion, lines, amount, missingAmount: thresholdAmount - spentAmount };
}
