import { Big } from "big.js";

import { divideToQuantity } from "./quantities";

const KILOGRAMS_BY_UNIT = new Map([
  ["kg", 1],
  ["g", 0.001],
  ["lb", 0.45359237],
  ["斤", 0.5],
]);

export function isWeightUnit(unit) {
  return KILOGRAMS_BY_UNIT.has(unit);
}

/** Returns the units that a store may price by. 斤 is 500 g only in mainland China. */
export function listWeightUnits(country) {
  return ["kg", country === "CN" ? "斤" : "lb"];
}

/** Returns the unit that the store already weighs `products` in, or "kg". */
export function findUsualWeightUnit(products) {
  const product = [...products.values()].findLast(
    ({ weighed, mainUnit }) => weighed && isWeightUnit(mainUnit),
  );
  return product?.mainUnit ?? "kg";
}

/** Returns how many `targetUnit` are in one `sourceUnit`, as a Big. */
export function getWeightFactor(sourceUnit, targetUnit) {
  return Big(KILOGRAMS_BY_UNIT.get(sourceUnit)).div(KILOGRAMS_BY_UNIT.get(targetUnit));
}

export function convertKilograms(kg, unit) {
  return divideToQuantity(kg, KILOGRAMS_BY_UNIT.get(unit));
}
