import { v4 as generateId } from "uuid";

import { AppError } from "./errors";
import { MAX_AMOUNT, MAX_LINES, MAX_QTY } from "./limits";
import { calculatePercentage, multiplyAmount, sumAmounts } from "./money";
import { getUnitPrice, getVariantName } from "./products";
import { addQuantities, multiplyQuantity } from "./quantities";
import { listActiveUnits } from "./units";

export function createCart() {
  return {
    // Becomes the id of the sale.
    id: generateId(),
    lines: [],
    lastLineId: null,
    memberId: null,
    // `{percent, reason}` or `{amount, reason}`.
    manualDiscount: null,
    // `{staffId, amount}`: the owner who approved manual reductions up to `amount`.
    approval: null,
    pointsToRedeem: 0,
    // Payments taken so far: `{id, method, amount, status}`.
    tenders: [],
    // `{sale, refund}` when the cart replaces returned goods.
    exchange: null,
    // Set while the server decides on the sale; the cart is frozen meanwhile.
    pendingOperationId: null,
  };
}

/** `unit` is a secondary unit, or null for the main unit. */
export function createProductLine({ product, variant, unit = null, qty = 1, fixedAmount = null }) {
  const unitChoice = buildUnitChoice(product, variant, unit);
  return {
    id: generateId(),
    productId: product.id,
    variantId: variant.id,
    name: getVariantName(product, variant),
    qty,
    ...unitChoice,
    unitPrice: unitChoice.listPrice,
    isPriceOverridden: false,
    fixedAmount,
    taxRate: product.taxRate,
  };
}

/** Returns the line fields for each unit in which the variant sells, the main unit first. */
export function listUnitChoices(product, variantId) {
  const variant = product.variants.find(({ id }) => id === variantId);
  const units = variant ? [null, ...listActiveUnits(product)] : [];
  return units.map((unit) => buildUnitChoice(product, variant, unit));
}

export function createCustomLine(name, price) {
  const product = { id: null, name, price, mainUnit: "piece", weighed: false, taxRate: 0 };
  return createProductLine({ product, variant: { id: null, attrs: {} } });
}

/** Adds `line`, or raises the quantity of an equal one. Each weighing and label stays separate. */
export function addLine(cart, line) {
  const equalLine = cart.lines.find((other) => canMergeLines(other, line));
  if (equalLine) {
    const qty = addQuantities(equalLine.qty, line.qty);
    return { ...updateLine(cart, equalLine.id, { qty }), lastLineId: equalLine.id };
  }
  return insertLine(cart, line, cart.lines.length);
}

export function insertLine(cart, line, index) {
  const lines = [...cart.lines.slice(0, index), line, ...cart.lines.slice(index)];
  return { ...cart, lines: checkLimits(lines), lastLineId: line.id };
}

export function updateLine(cart, lineId, changes) {
  const lines = cart.lines.map((line) => (line.id === lineId ? changeLine(line, changes) : line));
  return { ...cart, lines: checkLimits(lines) };
}

export function removeLine(cart, lineId) {
  return { ...cart, lines: cart.lines.filter((line) => line.id !== lineId) };
}

export function countItems(lines) {
  return sumAmounts(lines, (line) => (line.weighed ? 1 : line.qty));
}

/** Returns the main units of `variantId` over all `lines`. */
export function sumVariantQty(lines, variantId) {
  return lines
    .filter((line) => line.variantId === variantId)
    .reduce((total, line) => addQuantities(total, multiplyQuantity(line.qty, line.factor)), 0);
}

/** Returns what hand-lowered prices and the manual discount take off, and the cashier's limit. */
export function measureManualReduction(totals, limitPct) {
  const getPriceCut = (line) =>
    multiplyAmount(Math.max(line.listPrice - line.unitPrice, 0), line.qty);
  const priceCuts = sumAmounts(totals.lines, getPriceCut);
  const manualSaving = totals.savings.find((saving) => saving.kind === "manual");
  return {
    amount: priceCuts + (manualSaving?.amount ?? 0),
    limit: calculatePercentage(totals.subtotal + priceCuts, limitPct),
  };
}

function buildUnitChoice(product, variant, unit) {
  return {
    unit: unit?.secondaryUnit ?? product.mainUnit,
    factor: unit?.factor ?? 1,
    weighed: product.weighed && !unit,
    listPrice: getUnitPrice(product, variant, unit),
  };
}

function changeLine(line, changes) {
  const changedLine = { ...line, ...changes };
  const isAmountUnchanged =
    changedLine.qty === line.qty && changedLine.unitPrice === line.unitPrice;
  return {
    ...changedLine,
    isPriceOverridden: changedLine.unitPrice !== changedLine.listPrice,
    fixedAmount: isAmountUnchanged ? line.fixedAmount : null,
  };
}

function canMergeLines(first, second) {
  return (
    first.variantId === second.variantId &&
    first.factor === second.factor &&
    first.listPrice === second.listPrice &&
    [first, second].every((line) => line.variantId && !line.weighed && line.fixedAmount === null)
  );
}

function checkLimits(lines) {
  if (lines.length > MAX_LINES) {
    throw new AppError("too_many_lines", `lineCount=${lines.length} exceeds ${MAX_LINES}`);
  }
  if (lines.some((line) => line.qty > MAX_QTY)) {
    throw new AppError("qty_too_large", `qty exceeds ${MAX_QTY}`);
  }
  // An upper bound that includes added tax; it is compared, never charged.
  if (sumAmounts(lines, (line) => line.unitPrice * line.qty * (1 + line.taxRate)) > MAX_AMOUNT) {
    throw new AppError("amount_too_large", `cart total exceeds ${MAX_AMOUNT}`);
  }
  return lines;
}
