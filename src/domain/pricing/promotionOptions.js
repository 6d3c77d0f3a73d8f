import { memoizeByRecord } from "../memoize";
import { calculatePercentage, multiplyAmount } from "../money";
import { isCountPromotion } from "./countPromotions";

export const getProductIdSet = memoizeByRecord((promotion) => new Set(promotion.productIds));

/** Returns the line's best timed discount, its saving, and the count promotions open to it. */
export function findPromotionOptions(line, promotions) {
  const options = { line, timedPromotion: null, timedSaving: 0, countPromotions: [] };
  if (line.isPriceOverridden || line.fixedAmount != null) return options;
  for (const promotion of promotions) {
    if (!getProductIdSet(promotion).has(line.productId)) continue;
    if (isCountPromotion(promotion) && !line.weighed && line.factor === 1) {
      options.countPromotions.push(promotion);
    }
    const saving = promotion.type === "timed_discount" ? calculateTimedSaving(promotion, line) : 0;
    if (saving > options.timedSaving) {
      options.timedPromotion = promotion;
      options.timedSaving = saving;
    }
  }
  return options;
}

function calculateTimedSaving({ params }, line) {
  if (params.specialPrice == null) return calculatePercentage(line.amount, params.discountPct);
  return line.factor === 1 ? line.amount - multiplyAmount(params.specialPrice, line.qty) : 0;
}
