// Units that the app translates. Any other unit is the store's own text and is shown as typed.
export const STANDARD_UNITS = [
  ...["piece", "bottle", "can", "pack", "bag", "box", "jar", "pot"],
  ...["pair", "set", "roll", "bunch", "carton", "case", "kg"],
];

export function listActiveUnits(product) {
  return product.unitConversions.filter((unit) => !unit.isArchived);
}

/** Splits `qty` main units into `{qty, unit}` parts: 19 bottles become 1 box and 7 bottles. */
export function splitIntoUnits(product, qty) {
  const parts = [];
  let remainingQty = qty;
  const units = Number.isInteger(qty) ? listActiveUnits(product) : [];
  for (const { secondaryUnit, factor } of units.sort((a, b) => b.factor - a.factor)) {
    if (remainingQty < factor) continue;
    parts.push({ qty: Math.floor(remainingQty / factor), unit: secondaryUnit });
    remainingQty %= factor;
  }
  if (remainingQty !== 0 || parts.length === 0) {
    parts.push({ qty: remainingQty, unit: product.mainUnit });
  }
  return parts;
}
