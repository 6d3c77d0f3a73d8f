import barcodeCases from "../../test/cases/barcodes.json";
import moneyCases from "../../test/cases/money.json";
import { getBarcodeKey } from "./barcodes/gtin";
import { calculateEarnedPoints } from "./members";
import { allocateAmount, roundAmount } from "./money";
import { calculateRefundAmount } from "./refunds";

// The server's tests run the same tables.

test.each(moneyCases.rounding)("rounds $value to $expected", ({ value, expected }) => {
  expect(roundAmount(value)).toBe(expected);
});

test.each(moneyCases.allocation)(
  "allocates $amount over $weights",
  ({ amount, weights, expected }) => {
    expect(allocateAmount(amount, weights)).toEqual(expected);
  },
);

test.each(moneyCases.points)(
  "earns $expected points on $amount at $rate",
  ({ amount, rate, decimals, expected }) => {
    expect(
      calculateEarnedPoints(amount, { pointsPerCurrencyUnit: rate, currencyDecimals: decimals }),
    ).toBe(expected);
  },
);

test.each(moneyCases.refunds)(
  "refunds $expected of $netAmount after $refundedQty",
  ({ soldQty, qty, expected, ...line }) => {
    expect(calculateRefundAmount({ ...line, qty: soldQty }, qty)).toBe(expected);
  },
);

test.each(barcodeCases)("$name", ({ code, expected }) => {
  expect(getBarcodeKey(code)).toBe(expected);
});
