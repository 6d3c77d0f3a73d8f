import * as fc from "fast-check";

import { buildProduct, buildSale, NOW } from "../../../test/builders";
import { allocateAmount, roundToIncrement, sumAmounts } from "../../domain/money";
import { calculateRefund, listRefundPayouts } from "../../domain/refunds";
import { sumByMethod } from "../../domain/tenders";
import { createEmptyRecords } from "../../storage/collections";
import { projectOperations } from ".";

const METHODS = ["cash", "card", "code", "balance"];

/** Refunds each of `quantities` of the sale's line in turn, and returns the refunds. */
function refundInSteps(sale, quantities, cashRoundingIncrement = 1) {
  let records = { ...createEmptyRecords(), sales: new Map([[sale.id, sale]]) };
  return quantities.map((qty, index) => {
    const returns = [{ saleLineId: sale.lines[0].id, qty, isRestocked: true }];
    const refund = calculateRefund({
      sale: records.sales.get(sale.id),
      returns,
      hasMember: true,
      store: { cashRoundingIncrement },
    });
    records = projectOperations(records, [
      { id: index, type: "refund.create", payload: { id: index, ...refund }, occurredAt: NOW },
    ]);
    return refund;
  });
}

const buildPayments = (amounts) =>
  METHODS.map((method, index) => ({ id: method, method, amount: amounts[index] }));

test("refunds the discounted price", () => {
  const sale = buildSale(buildProduct({ price: 2000 }), { discount: 500 });

  expect(refundInSteps(sale, [1])[0].amount).toBe(1500);
});

test("refunds three units of buy 2 get 1 one at a time", () => {
  const sale = buildSale(buildProduct({ price: 1000 }), { qty: 3, discount: 1000 });

  expect(refundInSteps(sale, [1, 1, 1]).map((refund) => refund.amount)).toEqual([667, 666, 667]);
});

test("returns only what is left of the payment after another line was refunded twice", () => {
  const payments = [{ id: "cash", method: "cash", amount: 1100, refundedAmount: 200 }];
  const sale = buildSale(buildProduct({ price: 1000 }), { payments });

  expect(refundInSteps(sale, [1])[0]).toMatchObject({ amount: 900, payments: [{ amount: 900 }] });
});

test("returns money to the balance first, then code, card and cash", () => {
  const sale = buildSale(buildProduct({ price: 50 }), {
    qty: 8,
    payments: buildPayments([100, 100, 100, 100]),
  });

  expect(listRefundPayouts(refundInSteps(sale, [5])[0])).toEqual([
    { method: "balance", amount: 100 },
    { method: "code", amount: 100 },
    { method: "card", amount: 50 },
  ]);
});

test("returns to each tender exactly what it paid, over any sequence of partial refunds", () => {
  const scenario = fc.record({
    price: fc.integer({ min: 100, max: 9999 }),
    discount: fc.integer({ min: 0, max: 90 }),
    quantities: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 8 }),
    weights: fc.tuple(fc.integer({ min: 1, max: 9 }), fc.nat(3), fc.nat(3), fc.nat(3)),
    increment: fc.constantFrom(1, 5, 10, 100),
  });

  function checkScenario({ price, discount, quantities, weights, increment }) {
    const qty = sumAmounts(quantities);
    const [cashAmount, ...otherAmounts] = allocateAmount(price * qty - discount, weights);
    const roundedCash = roundToIncrement(cashAmount, increment);
    const payments = buildPayments([cashAmount, ...otherAmounts]);
    const sale = buildSale(buildProduct({ price }), {
      qty,
      discount,
      payments,
      cashRounding: roundedCash - cashAmount,
    });

    const payouts = refundInSteps(sale, quantities, increment).flatMap(listRefundPayouts);

    expect(METHODS.map((method) => sumByMethod(payouts, method))).toEqual([
      roundedCash,
      ...otherAmounts,
    ]);
  }

  fc.assert(fc.property(scenario, checkScenario), { seed: 1, numRuns: 2000 });
});
