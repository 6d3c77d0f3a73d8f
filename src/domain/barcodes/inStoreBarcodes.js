import { calculateCheckDigit } from "./gtin";

// GS1 restricts 04 to use inside one company. Scale labels start with 2 or 02.
const IN_STORE_PREFIX = "04";

/** Returns an EAN-13 that no other register of the store can generate. */
export function buildInStoreBarcode(registerNumber, sequenceNumber) {
  const registerDigits = String(registerNumber).padStart(4, "0");
  const digits = `${IN_STORE_PREFIX}${registerDigits}${String(sequenceNumber).padStart(6, "0")}`;
  return `${digits}${calculateCheckDigit(digits)}`;
}
