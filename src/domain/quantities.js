import { Big } from "big.js";

export const QTY_PLACES = 3;

export function addQuantities(first, second) {
  return Big(first).plus(second).toNumber() + 0;
}

export function subtractQuantities(first, second) {
  return addQuantities(first, -second);
}

export function multiplyQuantity(qty, factor) {
  return Big(qty).times(factor).toNumber() + 0;
}

export function divideToQuantity(dividend, divisor) {
  return Big(dividend).div(divisor).round(QTY_PLACES, Big.roundHalfUp).toNumber();
}
