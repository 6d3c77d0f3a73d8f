const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;
const ZERO_CHAR_CODE = 48;

export function calculateCheckDigit(dataDigits) {
  let sum = 0;
  for (let index = 0; index < dataDigits.length; index += 1) {
    const weight = (dataDigits.length - index) % 2 === 1 ? 3 : 1;
    sum += (dataDigits.charCodeAt(index) - ZERO_CHAR_CODE) * weight;
  }
  return (10 - (sum % 10)) % 10;
}

export function isValidGtin(code) {
  return GTIN_PATTERN.test(code) && calculateCheckDigit(code.slice(0, -1)) === Number(code.at(-1));
}

/** Tells whether `code` has a GTIN's length and a wrong check digit, which suggests a misread. */
export function hasWrongCheckDigit(code) {
  return GTIN_PATTERN.test(code) && !isValidGtin(getBarcodeKey(code));
}

/** Returns 14 digits for every spelling of a valid GTIN, and any other `code` unchanged. */
export function getBarcodeKey(code) {
  const expandedCode = expandUpcE(code) ?? code;
  return isValidGtin(expandedCode) ? expandedCode.padStart(14, "0") : code;
}

function expandUpcE(code) {
  if (!UPC_E_PATTERN.test(code)) return null;
  const upcA = `${code[0]}${expandUpcEBody(code.slice(1, 6), code[6])}${code[7]}`;
  return isValidGtin(upcA) ? upcA : null;
}

function expandUpcEBody(body, lastDigit) {
  if (lastDigit <= "2") return `${body.slice(0, 2)}${lastDigit}0000${body.slice(2)}`;
  if (lastDigit === "3") return `${body.slice(0, 3)}00000${body.slice(3)}`;
  if (lastDigit === "4") return `${body.slice(0, 4)}00000${body[4]}`;
  return `${body}0000${lastDigit}`;
}
