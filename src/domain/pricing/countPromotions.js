import { memoizeByRecord } from "../memoize";
import { calculatePercentage, sumAmounts } from "../money";

// A count promotion pools the units of `lines`, which are sorted by unit price from high to low.
// Each rule returns the saving and the weights by which the lines earned it. The rules work on
// ranges of unit positions, so their time does not depend on the quantities.

const RULES = {
  nth_item: evaluateNthItem,
  buy_x_get_y: evaluateBuyXGetY,
  multi_buy: (params, lines) =>
    params.bundleQty ? evaluateBundle(params, lines) : evaluateMinQty(params, lines),
};

export function isCountPromotion(promotion) {
  return promotion.type in RULES;
}

export function evaluateCountPromotion(promotion, lines) {
  return RULES[promotion.type](promotion.params, lines);
}

/** Returns the number of units that earn one saving. */
export function getGroupSize(params) {
  return params.unitInterval ?? params.bundleQty ?? params.minQty ?? params.buyQty + params.freeQty;
}

export function countUnits(lines) {
  return sumAmounts(lines, (line) => line.qty);
}

function evaluateNthItem({ unitInterval, discountPct }, lines) {
  return evaluateGroups(
    lines,
    unitInterval,
    1,
    (line) => getPercentSavings(line, discountPct).perUnit,
  );
}

function evaluateBuyXGetY({ buyQty, freeQty }, lines) {
  return evaluateGroups(lines, buyQty + freeQty, freeQty, (line) => line.unitPrice);
}

/** Saves `getUnitSaving(line)` on the last `discountedQty` units of each full group. */
function evaluateGroups(lines, groupSize, discountedQty, getUnitSaving) {
  const groupedQty = Math.floor(countUnits(lines) / groupSize) * groupSize;
  const countDiscountedUnits = (position) =>
    Math.floor(position / groupSize) * discountedQty +
    Math.max((position % groupSize) - (groupSize - discountedQty), 0);

  let saving = 0;
  let start = 0;
  for (const line of lines) {
    const end = Math.min(start + line.qty, groupedQty);
    const unitCount = countDiscountedUnits(end) - countDiscountedUnits(start);
    if (unitCount > 0) saving += unitCount * getUnitSaving(line);
    start = end;
  }
  return { saving, weights: priceLeadingUnits(lines, groupedQty) };
}

function evaluateBundle({ bundleQty, bundlePrice }, lines) {
  const priceGroups = (groupCount) => sumAmounts(priceLeadingUnits(lines, groupCount * bundleQty));
  // Groups get cheaper in order, so a binary search finds the last one above `bundlePrice`.
  let low = 0;
  let high = Math.floor(countUnits(lines) / bundleQty);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (priceGroups(middle) - priceGroups(middle - 1) > bundlePrice) low = middle;
    else high = middle - 1;
  }
  const weights = priceLeadingUnits(lines, low * bundleQty);
  return { saving: sumAmounts(weights) - low * bundlePrice, weights };
}

function evaluateMinQty({ minQty, discountPct }, lines) {
  const isReached = countUnits(lines) >= minQty;
  const weights = lines.map((line) =>
    isReached ? getPercentSavings(line, discountPct).perLine : 0,
  );
  return { saving: sumAmounts(weights), weights };
}

/** Returns, for each line, the price of its units among the first `unitCount` pooled units. */
function priceLeadingUnits(lines, unitCount) {
  let remainingCount = unitCount;
  return lines.map((line) => {
    const qty = Math.min(line.qty, remainingCount);
    remainingCount -= qty;
    return qty * line.unitPrice;
  });
}

const getSavingsByPercent = memoizeByRecord(() => new Map());

// The search evaluates a line many times, and decimal arithmetic is its main cost.
function getPercentSavings(line, percent) {
  const savings = getSavingsByPercent(line);
  if (!savings.has(percent)) {
    const [perUnit, perLine] = [line.unitPrice, line.amount].map((amount) =>
      calculatePercentage(amount, percent),
    );
    savings.set(percent, { perUnit, perLine });
  }
  return savings.get(percent);
}
