import { v4 as generateId } from "uuid";

import { MAX_QTY } from "../limits";
import { multiplyAmount } from "../money";
import { listActiveVariants } from "../products";
import { addQuantities, divideToQuantity, multiplyQuantity } from "../quantities";
import { resolveIntakeUnit } from "./intakeUnits";

/**
 * Creates a line of an intake draft: `qty` of `unit`, which holds `factor` main units, at `cost`
 * per `unit`. `noteName`, `noteUnit`, `code` and `amount` are as read from a delivery note.
 * `allocations` splits the main units over variants when the line names no single variant.
 */
export function createIntakeLine(fields) {
  const noteFields = { noteName: "", noteUnit: null, code: null, amount: null, flags: [] };
  const productFields = { productId: null, variantId: null, allocations: [], isNewProduct: false };
  const figures = { qty: 1, unit: null, factor: 1, cost: null };
  return { id: generateId(), ...noteFields, ...productFields, ...figures, ...fields };
}

export function convertRecognisedLine({ name, productId, variantId, factor, ...fields }, products) {
  const line = createIntakeLine({ ...fields, noteName: name, noteUnit: fields.unit });
  const product = products.get(productId);
  return product
    ? { ...assignProduct(line, product, { variantId, factor }), flags: line.flags }
    : line;
}

/** Points `line` at `product`. `factor` is given when a barcode or an earlier intake tells it. */
export function assignProduct(line, product, { variantId, factor, isNewProduct = false } = {}) {
  const variants = listActiveVariants(product);
  return {
    ...line,
    ...resolveIntakeUnit(line, product, factor),
    productId: product.id,
    variantId: variantId ?? (variants.length === 1 ? variants[0].id : null),
    allocations: [],
    isNewProduct,
    flags: line.flags.filter((flag) => flag !== "similarName" && flag !== "nameMissing"),
  };
}

/** Adds `line` at the top, or adds its quantity to the line for the same variant and unit. */
export function mergeIntakeLine(lines, line) {
  const twin = lines.find(
    (other) => line.variantId && other.variantId === line.variantId && other.unit === line.unit,
  );
  const mergedLine = twin ? { ...twin, qty: addQuantities(twin.qty ?? 0, line.qty) } : line;
  return [mergedLine, ...lines.filter((other) => other !== twin)];
}

export function getMainQty({ qty, factor }) {
  return multiplyQuantity(qty ?? 0, factor ?? 0);
}

export function getIntakeLineAmount({ qty, cost }) {
  return multiplyAmount(cost ?? 0, qty ?? 0);
}

export function listAllocations(line) {
  return line.variantId ? [{ variantId: line.variantId, qty: getMainQty(line) }] : line.allocations;
}

export function sumAllocations(allocations) {
  return allocations.map(({ qty }) => qty).reduce(addQuantities, 0);
}

/** Returns the code of what must be settled before `line` can be received, or null. */
export function findLineProblem(line, product) {
  if (!product) return "unmatched";
  if (line.factor === null) return "factorMissing";
  const mainQty = getMainQty(line);
  if (line.flags.length > 0) return line.flags[0];
  if (mainQty === 0) return "qtyMissing";
  if (mainQty > MAX_QTY) return "qtyTooLarge";
  if (!product.weighed && !Number.isInteger(mainQty)) return "qtyFractional";
  return sumAllocations(listAllocations(line)) === mainQty ? null : "splitIncomplete";
}

/** Returns the quantity that gives the line's printed amount at its cost, if there is one. */
export function suggestQty({ amount, cost }, product) {
  if (!amount || !cost) return null;
  const qty = divideToQuantity(amount, cost);
  return product.weighed || Number.isInteger(qty) ? qty : null;
}
