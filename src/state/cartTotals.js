import { markSwappedLines } from "../domain/exchanges";
import { calculatePointsCost, calculatePointsValue, getMemberLevels } from "../domain/members";
import { sumAmounts } from "../domain/money";
import { calculateCartTotals } from "../domain/pricing/calculateCartTotals";

/** Prices `cart` with the store's promotions and its member, and subtracts what is already paid. */
export function priceCart({ cart, store, member, memberLevels, promotions, now }) {
  const level = member ? getMemberLevels(member, memberLevels).level : null;
  const redeemablePoints = store.isRedemptionEnabled && member ? Math.max(member.points, 0) : 0;
  const totals = calculateCartTotals({
    lines: cart.exchange
      ? markSwappedLines(cart.lines, cart.exchange, store.isTaxIncluded)
      : cart.lines,
    promotions: [...promotions.values()],
    memberDiscountPct: level?.discountPct ?? 0,
    now,
    timeZone: store.timeZone,
    manualDiscount: cart.manualDiscount,
    pointsDiscount: calculatePointsValue(Math.min(cart.pointsToRedeem, redeemablePoints), store),
    isTaxIncluded: store.isTaxIncluded,
  });

  const pointsSaving = totals.savings.find((saving) => saving.kind === "points");
  const exchangeCredit = Math.min(cart.exchange?.refund.amount ?? 0, totals.total);
  const paidTenders = cart.tenders.filter((tender) => tender.status === "paid");
  return {
    ...totals,
    cart,
    member,
    level,
    pointsRedeemed: calculatePointsCost(pointsSaving?.amount ?? 0, store),
    exchangeCredit,
    remainingAmount:
      totals.total - exchangeCredit - sumAmounts(paidTenders, ({ amount }) => amount),
  };
}
