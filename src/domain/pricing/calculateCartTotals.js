import { multiplyAmount, sumAmounts } from "../money";
import { isPromotionInEffect } from "../promotions";
import { applyDiscount, applySpendOff, sumNetAmounts } from "./cartDiscounts";
import { applyLinePromotions } from "./linePromotions";
import { applyTax } from "./tax";

/**
 * Prices a cart. Pure; all amounts are in minor units.
 *
 * A line is `{id, productId, unitPrice, qty, factor, weighed}`, optionally with `taxRate`,
 * `isPriceOverridden`, `fixedAmount` (printed on a scale label) and `swap` (the `netAmount` and
 * `taxAmount` that a like-for-like exchange keeps). `manualDiscount` is `{percent}` or `{amount}`.
 * The returned lines keep their order, and their `netAmount`s add up to `total`.
 */
export function calculateCartTotals({
  lines: cartLines,
  promotions,
  memberDiscountPct = 0,
  now,
  timeZone,
  manualDiscount = null,
  pointsDiscount = 0,
  isTaxIncluded = true,
}) {
  const activePromotions = promotions
    .filter((promotion) => isPromotionInEffect(promotion, now, timeZone))
    .sort((a, b) => compareText(a.id, b.id));
  const pricedLines = cartLines.map(priceLine);
  const lines = pricedLines.filter((line) => !line.swap).sort(compareLines);

  const lineSavings = applyLinePromotions(lines, activePromotions);
  const spendOff = applySpendOff(lines, activePromotions);
  const cartSavings = [
    applyDiscount(lines, "member", { percent: memberDiscountPct }),
    applyDiscount(lines, "manual", manualDiscount ?? { amount: 0 }),
    applyDiscount(lines, "points", { amount: pointsDiscount }),
    calculateSwapSaving(pricedLines, isTaxIncluded),
  ];
  applyTax(lines, isTaxIncluded);

  const savings = [...lineSavings, ...spendOff.savings, ...cartSavings];
  return {
    lines: pricedLines,
    subtotal: sumAmounts(pricedLines, (line) => line.amount),
    savings: savings.filter((saving) => saving.amount > 0),
    discount: sumAmounts(savings, (saving) => saving.amount),
    tax: sumAmounts(pricedLines, (line) => line.taxAmount),
    total: sumNetAmounts(pricedLines),
    spendHint: spendOff.hint,
  };
}

function priceLine(line) {
  const amount = line.fixedAmount ?? multiplyAmount(line.unitPrice, line.qty);
  return {
    ...line,
    amount,
    promoId: null,
    hint: null,
    lineDiscount: 0,
    netAmount: line.swap?.netAmount ?? amount,
    taxAmount: line.swap?.taxAmount ?? 0,
  };
}

/** Returns the discount that swapped lines bring along from their original sale. */
function calculateSwapSaving(lines, isTaxIncluded) {
  const getSaving = (line) => line.amount - line.netAmount + (isTaxIncluded ? 0 : line.taxAmount);
  const swappedLines = lines.filter((line) => line.swap);
  return { kind: "exchange", amount: sumAmounts(swappedLines, getSaving) };
}

// Ties in the search and in allocation follow this order, which does not depend on scan order.
function compareLines(a, b) {
  return (
    b.unitPrice - a.unitPrice ||
    compareText(a.productId ?? "", b.productId ?? "") ||
    b.amount - a.amount ||
    b.factor - a.factor ||
    compareText(a.id, b.id)
  );
}

function compareText(a, b) {
  return Number(a > b) - Number(a < b);
}
