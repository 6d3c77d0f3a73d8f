import { v4 as generateId } from "uuid";
import { createStore } from "zustand/vanilla";

import { parseScannedText } from "../domain/barcodes/gs1";
import { getBarcodeKey, hasWrongCheckDigit, isValidGtin } from "../domain/barcodes/gtin";
import { parseScaleLabel } from "../domain/barcodes/scaleLabels";
import { addLine, createProductLine } from "../domain/cart";
import { AppError } from "../domain/errors";
import { MAX_BARCODE_LENGTH, MAX_NAME_LENGTH } from "../domain/limits";
import { multiplyAmount, prorateAmount } from "../domain/money";
import { getUnitPrice, listActiveVariants } from "../domain/products";
import { divideToQuantity } from "../domain/quantities";
import { convertKilograms, isWeightUnit } from "../domain/weights";
import { createTaskQueue } from "../storage/taskQueue";
import { changeCart } from "./cart";
import { enqueueOperation } from "./operations";
import { selectIsOnline } from "./selectors";

const MIN_WEIGHT = 0.001;

/** `prompts` is the queue of inputs that scans still need; Checkout shows the first. */
export function createScanStore() {
  return createStore(() => ({ prompts: [], lookupCount: 0, runLookup: createTaskQueue() }));
}

export function addPrompt(register, prompt) {
  register.scans.setState(({ prompts }) => ({
    prompts: [...prompts, { ...prompt, id: generateId() }],
  }));
}

export function closePrompt(register) {
  register.scans.setState(({ prompts }) => ({ prompts: prompts.slice(1) }));
}

/**
 * Adds `selection`, a `product` with an optional `variant`, `unit`, `qty`, `price` and
 * `fixedAmount`, to the cart, or prompts for the variant, weight or price that it lacks.
 */
export function addSelection(register, selection) {
  const { product, unit, qty } = selection;
  const variants = listActiveVariants(product);
  const variant = selection.variant ?? (variants.length === 1 ? variants[0] : null);
  if (!variant) return addPrompt(register, { type: "variant", selection });

  const price = selection.price ?? getUnitPrice(product, variant, unit);
  const completedSelection = { ...selection, variant };
  if (price === 0 && selection.price === undefined) {
    return addPrompt(register, { type: "price", selection: completedSelection });
  }
  if (product.weighed && !unit && !qty) {
    return addPrompt(register, { type: "weight", selection: { ...completedSelection, price } });
  }
  const line = { ...createProductLine(completedSelection), listPrice: price, unitPrice: price };
  return changeCart(register, (cart) => addLine(cart, line));
}

/** Returns the selection that scanned `text` names among the store's products, or null. */
export function findScannedSelection(register, text) {
  const { barcode, weight } = parseScannedText(text);
  const match = register.findByBarcode(barcode);
  if (match) return { ...match, qty: convertLabelWeight(match.product, weight) };
  const label = parseScaleLabel(barcode, register.getStore().scaleLabelLayout);
  return label ? findLabelSelection(register, label) : null;
}

/** Sells what `text` names. A known barcode never waits for an earlier catalog lookup. */
export async function scanIntoCart(register, text) {
  const selection = findScannedSelection(register, text);
  if (selection) return addSelection(register, selection);

  const { barcode } = parseScannedText(text);
  if (barcode.length > MAX_BARCODE_LENGTH) {
    throw new AppError(
      "barcode_too_long",
      `length=${barcode.length} exceeds ${MAX_BARCODE_LENGTH}`,
    );
  }
  if (hasWrongCheckDigit(barcode)) {
    const message = `barcode=${barcode} has a wrong check digit`;
    throw new AppError("wrong_check_digit", message, { details: { barcode } });
  }
  const changeLookupCount = (delta) =>
    register.scans.setState(({ lookupCount }) => ({ lookupCount: lookupCount + delta }));
  changeLookupCount(1);
  try {
    return await register.scans.getState().runLookup(() => addUnknownBarcode(register, barcode));
  } finally {
    changeLookupCount(-1);
  }
}

/** Creates a product with one variant and adds `qty` of it to the cart. */
export async function quickAddProduct(register, { barcode, qty = 1, ...fields }) {
  const variant = { id: generateId(), barcodes: barcode ? [barcode] : [] };
  const payload = { id: generateId(), ...fields, variants: [variant] };
  await enqueueOperation(register, "product.quickAdd", payload);
  const product = register.getRecords().products.get(payload.id);
  addSelection(register, { product, qty: product.weighed ? undefined : qty });
}

async function addUnknownBarcode(register, barcode) {
  // An earlier scan of the same barcode may have created the product, or prompted for it.
  const match = register.findByBarcode(barcode);
  if (match) return addSelection(register, match);
  if (countRepeatedScan(register, barcode)) return undefined;

  const { item, isSkipped } = await lookUpCatalog(register, barcode);
  const fields = {
    barcode,
    name: item ? formatItemName(item) : "",
    catalogRef: item?.source ?? null,
  };
  if (item?.refPrice > 0) return quickAddProduct(register, { ...fields, price: item.refPrice });
  return addPrompt(register, { type: "quickAdd", ...fields, qty: 1, isLookupSkipped: isSkipped });
}

function countRepeatedScan(register, barcode) {
  const { prompts } = register.scans.getState();
  const prompt = prompts.find(
    (item) => getBarcodeKey(item.barcode ?? "") === getBarcodeKey(barcode),
  );
  if (!prompt) return false;
  const increaseQty = (item) => (item === prompt ? { ...item, qty: item.qty + 1 } : item);
  register.scans.setState({ prompts: prompts.map(increaseQty) });
  return true;
}

async function lookUpCatalog(register, barcode) {
  if (!isValidGtin(getBarcodeKey(barcode))) return { item: null, isSkipped: false };
  if (!selectIsOnline(register.status.getState())) return { item: null, isSkipped: true };
  try {
    return { item: await register.services.catalog.lookup(barcode), isSkipped: false };
  } catch {
    // Quick-add reports the failed lookup, and the sync cycle raises the offline banner.
    register.engine.requestSync();
    return { item: null, isSkipped: true };
  }
}

export function formatItemName({ brand, name, spec }) {
  const omitIfInName = (part) => (name.toLowerCase().includes(part.toLowerCase()) ? "" : part);
  const fullName = `${omitIfInName(brand)} ${name} ${omitIfInName(spec)}`.trim();
  return [...fullName].slice(0, MAX_NAME_LENGTH).join("");
}

function findLabelSelection(register, { itemCode, weight, amount }) {
  const product = [...register.getRecords().products.values()].find(
    ({ scaleItemCode, isArchived }) =>
      scaleItemCode && Number(scaleItemCode) === itemCode && !isArchived,
  );
  if (!product) {
    const message = `no product has scaleItemCode=${itemCode}`;
    throw new AppError("unknown_scale_item", message, { details: { itemCode } });
  }
  const [variant] = listActiveVariants(product);
  const qty = convertLabelWeight(product, weight);
  if (!amount) return { product, variant, qty };
  if (!product.weighed) return { product, variant, qty: 1, price: amount, fixedAmount: amount };
  return { product, variant, fixedAmount: amount, ...priceLabel(product, variant, qty, amount) };
}

/** Returns a label's `kg` in the main unit of `product`, or undefined if it has no such value. */
function convertLabelWeight({ weighed, mainUnit }, kg) {
  return kg && weighed && isWeightUnit(mainUnit) ? convertKilograms(kg, mainUnit) : undefined;
}

/** Returns a quantity and a unit price whose product is the label's printed `amount`. */
function priceLabel(product, variant, weight, amount) {
  const price = getUnitPrice(product, variant) || amount;
  if (!weight) return { price, qty: Math.max(divideToQuantity(amount, price), MIN_WEIGHT) };
  // The scale may hold another price than the product.
  const isSamePrice = multiplyAmount(price, weight) === amount;
  return { qty: weight, price: isSamePrice ? price : prorateAmount(amount, 1, weight) };
}
