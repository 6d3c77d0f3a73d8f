import { array, object, string } from "yup";

import { parseScannedText } from "./barcodes/gs1";
import { getBarcodeKey, hasWrongCheckDigit } from "./barcodes/gtin";
import {
  createAmountField,
  createDecimalField,
  createQuantityField,
  createTextField,
} from "./formFields";
import { MAX_BARCODE_LENGTH } from "./limits";

// `server/awning/products/schemas.py` enforces the same values.
export const MAX_BARCODES_PER_VARIANT = 20;
export const MAX_UNIT_CONVERSIONS = 10;
export const COST_EXTRA_PLACES = 4;
export const TAX_PCT_PLACES = 4;

// `context` is `{productId, currencyDecimals, products, findByBarcode}`.

export function createProductSchema(context) {
  const { currencyDecimals } = context;
  const barcodeField = createBarcodeField(context, listFormBarcodes);
  return object({
    name: createTextField(),
    price: createAmountField(currencyDecimals),
    cost: createAmountField(currencyDecimals, {
      isRequired: false,
      extraPlaces: COST_EXTRA_PLACES,
    }),
    taxPct: createDecimalField({ isRequired: false, maxPlaces: TAX_PCT_PLACES, max: 100 }),
    scaleItemCode: createScaleItemCodeField(context),
    variants: array().when("weighed", ([weighed], schema) =>
      schema.of(buildVariantSchema(currencyDecimals, weighed, barcodeField)),
    ),
    units: array(
      object({
        secondaryUnit: string().test("distinct", "products.repeatedUnit", isDistinctUnit),
        factor: createDecimalField({ min: 2 }),
        price: createAmountField(currencyDecimals, { isRequired: false }),
        barcode: barcodeField,
      }),
    ),
  });
}

/** Validates one variant against `otherValues`, the product form's values without that variant. */
export function createVariantSchema(context, otherValues) {
  const listBarcodes = ({ barcodes }) => [...barcodes, ...listFormBarcodes(otherValues)];
  const barcodeField = createBarcodeField(context, listBarcodes);
  return buildVariantSchema(context.currencyDecimals, otherValues.weighed, barcodeField);
}

/** `stock` becomes null unless it was edited, because only an edit is a count. */
function buildVariantSchema(currencyDecimals, weighed, barcodeField) {
  return object({
    barcodes: array(barcodeField),
    price: createAmountField(currencyDecimals, { isRequired: false }),
    stock: createQuantityField({ weighed, isZeroAllowed: true, isRequired: false }),
  }).transform((draft) => (draft.stock === draft.initialStock ? { ...draft, stock: "" } : draft));
}

function listFormBarcodes({ variants, units }) {
  return [...variants.flatMap((variant) => variant.barcodes), ...units.map((unit) => unit.barcode)];
}

function getRootValues(testContext) {
  return testContext.from.at(-1).value;
}

function isDistinctUnit(unit, testContext) {
  const { mainUnit, units } = getRootValues(testContext);
  return unit !== mainUnit && units.filter((other) => other.secondaryUnit === unit).length === 1;
}

function createBarcodeField({ productId, findByBarcode }, listBarcodes) {
  function findProblem(barcode, values) {
    const key = getBarcodeKey(barcode);
    const holder = findByBarcode(barcode)?.product;
    if (holder && holder.id !== productId) {
      return { key: "errors.barcode_in_use", barcode, productName: holder.name };
    }
    if (listBarcodes(values).filter((other) => getBarcodeKey(other) === key).length > 1) {
      return { key: "products.repeatedBarcode" };
    }
    // An imported code may fail the check and still be the one on the shelf.
    return !holder && hasWrongCheckDigit(barcode) && { key: "errors.wrong_check_digit", barcode };
  }

  return createTextField({ isRequired: false, maxLength: MAX_BARCODE_LENGTH })
    .transform((text) => parseScannedText(text).barcode)
    .test((barcode, testContext) => {
      const message = barcode && findProblem(barcode, getRootValues(testContext));
      return !message || testContext.createError({ message });
    });
}

function createScaleItemCodeField({ productId, products }) {
  const findHolder = (code) =>
    [...products.values()].find(
      ({ id, isArchived, scaleItemCode }) =>
        id !== productId && !isArchived && scaleItemCode && Number(scaleItemCode) === Number(code),
    );
  return string()
    .transform((text) => text.normalize("NFKC").trim())
    .matches(/^\d{0,6}$/, "products.invalidScaleCode")
    .test((code, { createError }) => {
      const holder = code && findHolder(code);
      return (
        !holder || createError({ message: { key: "products.scaleCodeInUse", name: holder.name } })
      );
    });
}
