import { v4 as generateId } from "uuid";

import { MAX_QTY } from "../limits";
import { multiplyAmount } from "../money";
import { addQuantities, divideToQuantity, multiplyQuantity } from "../quantities";
import { resolveIntakeUnit } from "./intakeUnits";
import { findNoteVariant } from "./noteVariants";

const MATCH_FLAGS = ["similarName", "nameMissing"];

/**
 * Creates a line of an intake draft: `qty` of `unit`, which holds `factor` main units, at `cost`
 * per `unit`. `noteName`, `noteSize`, `noteUnit`, `code` and `amount` are as read from a note.
 * `allocations` splits the main units over variants when the line names no single variant.
 */
export function createIntakeLine(fields) {
  const noteFields = {
    noteName: "",
    noteSize: null,
    noteUnit: null,
    code: null,
    amount: null,
    flags: [],
  };
  const productFields = { productId: null, variantId: null, allocations: [], isNewProduct: false };
  const figures = { qty: 1, unit: null, factor: 1, cost: null };
  return { id: generateId(), ...noteFields, ...productFields, ...figures, ...fields };
}

export function convertRecognisedLine(recognisedLine, products) {
  const { name, size = null, productId, variantId, factor, ...fields } = recognisedLine;
  const line = createIntakeLine({
    ...fields,
    noteName: name,
    noteSize: size,
    noteUnit: fields.unit,
  });
  const product = products.get(productId);
  if (!product) return line;
  // A row of several sizes has one code, which cannot identify the variant of each.
  const match = { variantId: size ? null : variantId, factor };
  return { ...assignProduct(line, product, match), flags: line.flags };
}

/** Points `line` at `product`. `factor` is given when a barcode or an earlier intake tells it. */
export function assignProduct(line, product, { variantId, factor, isNewProduct = false } = {}) {
  return {
    ...line,
    ...resolveIntakeUnit(line, product, factor),
    productId: product.id,
    variantId: variantId ?? findNoteVariant(line, product)?.id ?? null,
    allocations: [],
    isNewProduct,
    flags: line.flags.filter((flag) => !MATCH_FLAGS.includes(flag)),
  };
}

/** Returns the lines that a note lists as sizes of the same style as `line`, itself included. */
export function listStyleLines(lines, { noteName, noteSize }) {
  return noteName && noteSize
    ? lines.filter((line) => line.noteName === noteName && line.noteSize)
    : [];
}

/** Replaces `line` or adds it at the top. Its style's unmatched sizes get its `product` too. */
export function putIntakeLine(lines, line, product) {
  if (!lines.some(({ id }) => id === line.id)) return [line, ...lines];
  const unmatchedLines = listStyleLines(lines, line).filter(
    (other) => other.productId === null || other.flags.includes("similarName"),
  );
  return lines.map((other) => {
    if (other.id === line.id) return line;
    const options = { isNewProduct: line.isNewProduct };
    return unmatchedLines.includes(other) ? assignProduct(other, product, options) : other;
  });
}

/** Adds `line` at the top, or adds its quantity to the line for the same variant and unit. */
export function mergeIntakeLine(lines, line) {
  const existingLine = lines.find(
    (other) => line.variantId && other.variantId === line.variantId && other.unit === line.unit,
  );
  const mergedLine = existingLine
    ? { ...existingLine, qty: addQuantities(existingLine.qty ?? 0, line.qty) }
    : line;
  return [mergedLine, ...lines.filter((other) => other !== existingLine)];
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

/** Returns the code of the problem that keeps `line` from being received, or null. */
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
