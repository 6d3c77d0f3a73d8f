import { Big } from "big.js";

import { COST_EXTRA_PLACES } from "../productSchema";
import { QTY_PLACES } from "../quantities";
import { listActiveUnits, STANDARD_UNITS } from "../units";
import { getWeightFactor, isWeightUnit } from "../weights";

const BULK_UNITS = ["box", "case", "carton", "tray", "dozen"];

/** Returns every `{unit, factor}` that `product` can be received in, the main unit first. */
export function listIntakeUnits(product) {
  const units = listActiveUnits(product).map(({ secondaryUnit, factor }) => ({
    unit: secondaryUnit,
    factor,
  }));
  return [{ unit: product.mainUnit, factor: 1 }, ...units];
}

/** Returns the fields of `line` in a unit of `product`. A null `factor` has to be asked for. */
export function resolveIntakeUnit(line, product, knownFactor) {
  const { noteUnit } = line;
  const units = listIntakeUnits(product);
  const [mainUnit, ...secondaryUnits] = units;
  if (noteUnit !== product.mainUnit && [noteUnit, product.mainUnit].every(isWeightUnit)) {
    return convertWeight(line, product.mainUnit);
  }
  if (knownFactor) {
    const unit = units.find(({ factor }) => factor === knownFactor);
    return unit ?? { unit: getCustomUnit(line, product), factor: knownFactor };
  }
  const namedUnit = units.find(({ unit }) => unit === noteUnit);
  if (namedUnit) return namedUnit;
  if (BULK_UNITS.includes(noteUnit) && secondaryUnits.length === 1) return secondaryUnits[0];
  const isMultiple = BULK_UNITS.includes(noteUnit) || (product.weighed && noteUnit !== null);
  return isMultiple ? { unit: noteUnit, factor: null } : mainUnit;
}

/** Returns the name for a supplier's pack whose size is not one of the units of `product`. */
export function getCustomUnit({ noteUnit }, product) {
  const usedNames = listIntakeUnits(product).map(({ unit }) => unit);
  return [noteUnit, ...BULK_UNITS].find((name) => name && !usedNames.includes(name)) ?? "pack";
}

/** Returns the main unit that a note's unit implies for a new product, or null. */
export function suggestMainUnit({ noteUnit }, usualWeightUnit) {
  if (isWeightUnit(noteUnit)) return usualWeightUnit;
  return STANDARD_UNITS.includes(noteUnit) && !BULK_UNITS.includes(noteUnit) ? noteUnit : null;
}

/** Returns `mainQty` in the largest unit of `product` that divides it. */
export function convertToLargestUnit(product, mainQty) {
  const units = listIntakeUnits(product).sort((a, b) => b.factor - a.factor);
  const unit = units.find(({ factor }) => factor === 1 || mainQty % factor === 0);
  return { ...unit, qty: mainQty / unit.factor };
}

export function roundUnitCost(value) {
  return Big(value).round(COST_EXTRA_PLACES).toNumber();
}

function convertWeight({ noteUnit, qty, cost }, unit) {
  const weightFactor = getWeightFactor(noteUnit, unit);
  return {
    unit,
    noteUnit: unit,
    factor: 1,
    qty: qty && weightFactor.times(qty).round(QTY_PLACES).toNumber(),
    cost: cost && roundUnitCost(Big(cost).div(weightFactor)),
  };
}
