import { Big } from "big.js";

// Amounts are integers in minor currency units.

/** Rounds `value` (a number or a Big) to a whole minor unit, half away from zero. */
export function roundAmount(value) {
  // Adding 0 turns -0 into 0.
  return Big(value).round(0, Big.roundHalfUp).toNumber() + 0;
}

export function multiplyAmount(amount, factor) {
  return roundAmount(Big(amount).times(factor));
}

export function calculatePercentage(amount, percent) {
  return roundAmount(Big(amount).times(percent).times("0.01"));
}

/** Returns `amount × part ÷ whole`, rounded; 0 when `whole` is 0. */
export function prorateAmount(amount, part, whole) {
  return whole === 0 ? 0 : roundAmount(Big(amount).times(part).div(whole));
}

export function sumAmounts(items, getAmount = (amount) => amount) {
  return items.reduce((total, item) => total + getAmount(item), 0);
}

/** Splits `amount` in proportion to the integer `weights` by largest remainder, lower index first. */
export function allocateAmount(amount, weights) {
  const totalWeight = BigInt(sumAmounts(weights));
  if (totalWeight === 0n || amount === 0) return weights.map(() => 0);
  const products = weights.map((weight) => BigInt(amount) * BigInt(weight));
  const shares = products.map((product) => Number(product / totalWeight));
  const remainders = products.map((product) => Number(product % totalWeight));
  const indexes = [...weights.keys()].sort((a, b) => remainders[b] - remainders[a] || a - b);
  for (const index of indexes.slice(0, amount - sumAmounts(shares))) shares[index] += 1;
  return shares;
}

export function roundToIncrement(amount, increment) {
  return prorateAmount(amount, 1, increment) * increment;
}
