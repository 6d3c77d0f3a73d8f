import { number, string } from "yup";

import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_QTY } from "./limits";
import { parseAmount, parseDecimal } from "./numberInput";
import { normalizePhone } from "./phones";
import { QTY_PLACES } from "./quantities";

// Yup fields that turn typed text into values. A message is a translation key, or an object with
// `key` and the interpolation values. A number field gives null for empty text unless `isRequired`.

export function createTextField({ isRequired = true, maxLength = MAX_NAME_LENGTH } = {}) {
  const field = string().trim().max(maxLength, { key: "validation.tooLong", maxLength });
  return isRequired ? field.required("validation.required") : field.default("");
}

/** Gives minor units. `extraPlaces` allows the fraction of a minor unit that a unit cost may have. */
export function createAmountField(currencyDecimals, options = {}) {
  const { isRequired = true, isPositive = false, extraPlaces = 0 } = options;
  const parseText = (text) => parseAmount(text, currencyDecimals, extraPlaces);
  const field = createNumberField(parseText, currencyDecimals + extraPlaces, isRequired);
  const cappedField = field.max(MAX_AMOUNT, "validation.amountTooLarge");
  return isPositive ? cappedField.moreThan(0, "validation.positive") : cappedField;
}

export function createDecimalField({ isRequired = true, maxPlaces = 0, min = 0, max = MAX_QTY }) {
  return createNumberField((text) => parseDecimal(text, maxPlaces), maxPlaces, isRequired)
    .min(min, { key: "validation.tooSmall", min })
    .max(max, { key: "validation.tooLarge", max });
}

export function createQuantityField({ weighed, isZeroAllowed = false, isRequired = true }) {
  const smallestQty = weighed ? 0.001 : 1;
  const maxPlaces = weighed ? QTY_PLACES : 0;
  return createDecimalField({ isRequired, maxPlaces, min: isZeroAllowed ? 0 : smallestQty });
}

/** Gives the E.164 form. `country` is the region of a national number. */
export function createPhoneField(country) {
  return string()
    .transform((text) => normalizePhone(text, country) ?? "")
    .required("validation.phone");
}

function createNumberField(parseText, maxPlaces, isRequired) {
  const field = number()
    .transform((value, text) => {
      if (typeof text !== "string") return value;
      return text.trim() === "" ? null : (parseText(text) ?? NaN);
    })
    .typeError(
      maxPlaces === 0 ? "validation.wholeNumber" : { key: "validation.number", maxPlaces },
    );
  return isRequired ? field.required("validation.required") : field.nullable().default(null);
}
