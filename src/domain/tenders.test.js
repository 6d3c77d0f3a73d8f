import { applyTender, suggestCashAmounts } from "./tenders";

const store = { cashRoundingIncrement: 5 };

test("suggests the next round amounts", () => {
  expect(suggestCashAmounts(2660, 2)).toEqual([2700, 3000, 4000]);
});

test("gives change on the rounded cash amount", () => {
  const tender = applyTender({
    method: "cash",
    receivedAmount: 2000,
    remainingAmount: 1003,
    store,
  });

  expect(tender).toEqual({ amount: 1003, cashRounding: 2, change: 995, isFinal: true });
});

test("settles a sale with cash that is rounded down", () => {
  const tender = applyTender({
    method: "cash",
    receivedAmount: 1000,
    remainingAmount: 1002,
    store,
  });

  expect(tender).toMatchObject({ cashRounding: -2, isFinal: true });
});

test("does not round a card payment", () => {
  const tender = applyTender({
    method: "card",
    receivedAmount: 1000,
    remainingAmount: 1002,
    store,
  });

  expect(tender).toMatchObject({ amount: 1000, isFinal: false });
});
