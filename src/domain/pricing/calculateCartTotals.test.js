import { buildPromotion, NOW } from "../../../test/builders";
import cases from "../../../test/cases/pricing.json";
import { calculateCartTotals } from "./calculateCartTotals";

function buildLine(id, unitPrice, fields) {
  return { id, productId: id, unitPrice, qty: 1, factor: 1, weighed: false, ...fields };
}

function priceLines(lines, options) {
  return calculateCartTotals({ lines, promotions: [], now: NOW, ...options });
}

const listNetAmounts = (totals) => totals.lines.map((line) => line.netAmount);

test.each(cases)("$name", ({ input, expectedTotal }) => {
  expect(calculateCartTotals(input).total).toBe(expectedTotal);
});

test("spreads a cart discount in proportion", () => {
  const totals = priceLines([buildLine("a", 44_000), buildLine("b", 11_000)], {
    manualDiscount: { amount: 7000 },
  });

  expect(listNetAmounts(totals)).toEqual([38_400, 9600]);
});

test("spreads a free unit only over the lines of its group", () => {
  const lines = [
    buildLine("a", 3000),
    buildLine("b", 2000),
    buildLine("c", 1000),
    buildLine("d", 500),
  ];

  const totals = priceLines(lines, { promotions: [buildPromotion({ productIds: [..."abcd"] })] });

  expect(listNetAmounts(totals)).toEqual([2500, 1667, 833, 500]);
});

test("leaves a group that is cheaper than the bundle price as it is", () => {
  const promotion = buildPromotion({
    type: "multi_buy",
    params: { bundleQty: 2, bundlePrice: 500 },
    productIds: ["a", "b"],
  });

  const totals = priceLines([buildLine("a", 400, { qty: 2 }), buildLine("b", 100, { qty: 2 })], {
    promotions: [promotion],
  });

  expect(listNetAmounts(totals)).toEqual([500, 200]);
});

test.each([
  ["a price changed by hand", { isPriceOverridden: true }],
  ["a secondary unit", { factor: 12 }],
])("gives no count promotion to %s", (_name, fields) => {
  const promotions = [buildPromotion({ productIds: ["a"] })];

  expect(priceLines([buildLine("a", 1000, { qty: 3, ...fields })], { promotions }).total).toBe(
    3000,
  );
});

test("caps the points discount at what remains after the manual discount", () => {
  const totals = priceLines([buildLine("a", 1000)], {
    manualDiscount: { percent: 10 },
    pointsDiscount: 5000,
  });

  expect(totals.savings).toEqual([
    { kind: "manual", amount: 100 },
    { kind: "points", amount: 900 },
  ]);
});

test("rounds added tax once per rate", () => {
  const lines = [..."abc"].map((id) => buildLine(id, 105, { taxRate: 0.1 }));

  expect(priceLines(lines, { isTaxIncluded: false })).toMatchObject({ tax: 32, total: 347 });
});

test("takes included tax out of the total", () => {
  expect(priceLines([buildLine("a", 1200, { taxRate: 0.2 })])).toMatchObject({
    tax: 200,
    total: 1200,
  });
});

test("forms groups when the combinations are too many to search", () => {
  const productIds = [..."abcdefghijkl"];
  const promotions = [
    buildPromotion({ productIds }),
    buildPromotion({ type: "timed_discount", params: { discountPct: 10 }, productIds }),
  ];

  expect(
    priceLines(
      productIds.map((id) => buildLine(id, 1000)),
      { promotions },
    ).total,
  ).toBe(8000);
});

test("tells how far the cart is from a spend threshold", () => {
  const promotion = buildPromotion({
    type: "spend_off",
    params: { thresholdAmount: 5000, discountAmount: 500, isRepeatable: false },
  });

  expect(
    priceLines([buildLine("a", 4200)], { promotions: [promotion] }).spendHint.missingAmount,
  ).toBe(800);
});
