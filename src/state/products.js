import { getBarcodeKey } from "../domain/barcodes/gtin";
import { buildInStoreBarcode } from "../domain/barcodes/inStoreBarcodes";
import { AppError } from "../domain/errors";
import { shiftDecimal } from "../domain/numberInput";
import { listActiveVariants } from "../domain/products";
import { listActiveUnits } from "../domain/units";
import { enqueueOperations, pickChangedFields } from "./operations";

const BARCODE_COUNTER_KEY = "barcodeCounter";

/** Saves one `product.save` payload per product, in one transaction. */
export function saveProductChanges(register, payloads) {
  const drafts = payloads.map((payload) => ({ type: "product.save", payload }));
  return enqueueOperations(register, drafts);
}

/**
 * Saves what the product form's parsed `values` change in `original`, the product as the form
 * found it, or undefined for a new one. Edits made elsewhere in the meantime therefore survive.
 */
export function saveProductForm(register, original, values) {
  const { id, taxPct, scaleItemCode, variants, units, ...fields } = values;
  const taxRate = shiftDecimal(taxPct ?? 0, -2);
  const payload = {
    id,
    ...pickChangedFields(original, { ...fields, taxRate, scaleItemCode: scaleItemCode || null }),
    variants: listChildChanges(original?.variants, variants.map(convertVariantDraft)),
    unitConversions: listChildChanges(original?.unitConversions, units.map(convertUnitDraft)),
  };
  const lines = variants
    .filter((variant) => variant.stock !== null)
    .map((variant) => ({ variantId: variant.id, qty: variant.stock }));
  const counts = lines.length > 0 ? [{ type: "stock.count", payload: { lines } }] : [];
  return enqueueOperations(register, [{ type: "product.save", payload }, ...counts]);
}

export function archiveProducts(register, products) {
  return saveProductChanges(
    register,
    products.map(({ id }) => ({ id, isArchived: true })),
  );
}

/** Rejects with `barcode_in_use` if another product has taken a barcode since the archiving. */
export async function restoreProducts(register, products) {
  const holdersByKey = new Map();
  for (const product of products) {
    for (const barcode of listBarcodes(product)) {
      const key = getBarcodeKey(barcode);
      const holder = holdersByKey.get(key) ?? register.findByBarcode(barcode)?.product ?? product;
      if (holder.id !== product.id) {
        throw new AppError("barcode_in_use", `barcode=${barcode} belongs to id=${holder.id}`, {
          details: { barcode, productName: holder.name },
        });
      }
      holdersByKey.set(key, product);
    }
  }
  await saveProductChanges(
    register,
    products.map(({ id }) => ({ id, isArchived: false })),
  );
}

/** Gives each variant of `products` that has no barcode an in-store one. Resolves to their count. */
export async function generateMissingBarcodes(register, products) {
  const listTargets = (product) =>
    listActiveVariants(product).filter((variant) => variant.barcodes.length === 0);
  const count = products.flatMap(listTargets).length;
  const barcodes = (await reserveBarcodes(register, count)).values();
  const payloads = products.map((product) => ({
    id: product.id,
    variants: listTargets(product).map(({ id }) => ({ id, barcodes: [barcodes.next().value] })),
  }));
  await saveProductChanges(
    register,
    payloads.filter(({ variants }) => variants.length > 0),
  );
  return count;
}

/** Resolves to `count` unused in-store barcodes, which this register never generates again. */
export function reserveBarcodes(register, count) {
  const { storage } = register;
  return storage.runExclusive(async () => {
    let counter = (await storage.readValue(BARCODE_COUNTER_KEY)) ?? 0;
    const barcodes = [];
    while (barcodes.length < count) {
      counter += 1;
      const barcode = buildInStoreBarcode(register.getSession().registerNumber, counter);
      if (!register.findByBarcode(barcode)) barcodes.push(barcode);
    }
    await storage.writeValues({ [BARCODE_COUNTER_KEY]: counter });
    return barcodes;
  });
}

function listBarcodes(product) {
  return [
    ...listActiveVariants(product).flatMap((variant) => variant.barcodes),
    ...listActiveUnits(product).flatMap((unit) => unit.barcode ?? []),
  ];
}

function convertVariantDraft({ id, attrs, barcodes, price }) {
  return { id, attrs, barcodes: barcodes.filter(Boolean), price };
}

function convertUnitDraft({ unitId, barcode, ...fields }) {
  return { id: unitId, ...fields, barcode: barcode || null };
}

/** Returns the changed fields of each of `children`, and archives the originals that are gone. */
function listChildChanges(originals = [], children) {
  const findById = (items, id) => items.find((item) => item.id === id);
  const edits = children.flatMap((child) => {
    const changes = pickChangedFields(findById(originals, child.id), child);
    return Object.keys(changes).length > 0 ? { id: child.id, ...changes } : [];
  });
  const removals = originals
    .filter(({ id, isArchived }) => !isArchived && !findById(children, id))
    .map(({ id }) => ({ id, isArchived: true }));
  return [...edits, ...removals];
}
