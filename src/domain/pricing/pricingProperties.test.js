import * as fc from "fast-check";

import { buildPromotion, NOW } from "../../../test/builders";
import { sumAmounts } from "../money";
import { calculateCartTotals } from "./calculateCartTotals";

const PRODUCT_IDS = [..."abcde"];
const RUN_OPTIONS = { seed: 1, numRuns: 500 };

const generateInteger = (min, max) => fc.integer({ min, max });
const percent = generateInteger(1, 100);
const price = fc.oneof(fc.constantFrom(100, 999), generateInteger(0, 5000));
const defineOffer = (type, params) =>
  fc.record({
    type: fc.constant(type),
    params: fc.record(params),
    productIds: fc.subarray(PRODUCT_IDS),
  });

const promotion = fc
  .oneof(
    defineOffer("timed_discount", { discountPct: percent }),
    defineOffer("timed_discount", { specialPrice: price }),
    defineOffer("nth_item", { unitInterval: generateInteger(2, 4), discountPct: percent }),
    defineOffer("buy_x_get_y", { buyQty: generateInteger(1, 3), freeQty: generateInteger(1, 2) }),
    defineOffer("multi_buy", { minQty: generateInteger(2, 5), discountPct: percent }),
    defineOffer("multi_buy", { bundleQty: generateInteger(2, 4), bundlePrice: price }),
    defineOffer("spend_off", {
      thresholdAmount: generateInteger(1, 9000),
      discountAmount: generateInteger(1, 3000),
      isRepeatable: fc.boolean(),
    }),
  )
  .map(buildPromotion);

const line = fc
  .record({
    productId: fc.constantFrom(...PRODUCT_IDS),
    unitPrice: price,
    qty: generateInteger(1, 7),
    factor: fc.constantFrom(1, 1, 12),
    weighed: fc.constantFrom(false, false, true),
  })
  .map((fields) => ({
    ...fields,
    qty: fields.weighed ? fields.qty / 8 : fields.qty,
    taxRate: fields.productId < "c" ? 0.07 : 0.2,
  }));

const cart = fc.record({
  lines: fc.array(line, { minLength: 1, maxLength: 25, size: "max" }),
  promotions: fc.array(promotion, { maxLength: 7 }),
  memberDiscountPct: generateInteger(0, 30),
  manualDiscount: fc.option(fc.record({ amount: price })),
  pointsDiscount: price,
  isTaxIncluded: fc.boolean(),
});

/** Line ids follow the scan order, as they would on a register. */
function priceCart(input, lines = input.lines) {
  return calculateCartTotals({
    ...input,
    now: NOW,
    lines: lines.map((fields, index) => ({ ...fields, id: `line-${index}` })),
  });
}

function checkTotals(checkProperty) {
  fc.assert(
    fc.property(cart, (input) => checkProperty(priceCart(input), input)),
    RUN_OPTIONS,
  );
}

test("gives the same total in any scan order", () => {
  const withShuffledLines = cart.chain((input) =>
    fc.tuple(
      fc.constant(input),
      fc.shuffledSubarray(input.lines, { minLength: input.lines.length }),
    ),
  );
  const checkOrder = ([input, lines]) =>
    expect(priceCart(input, lines).total).toBe(priceCart(input).total);

  fc.assert(fc.property(withShuffledLines, checkOrder), RUN_OPTIONS);
});

test("gives net amounts that add up to the subtotal less the discount, with added tax", () => {
  checkTotals(({ lines, subtotal, discount, tax }, { isTaxIncluded }) => {
    expect(sumAmounts(lines, ({ netAmount }) => netAmount)).toBe(
      subtotal - discount + (isTaxIncluded ? 0 : tax),
    );
  });
});

test("gives no negative saving or net amount", () => {
  checkTotals(({ lines }) => {
    expect(
      lines.filter(({ netAmount, lineDiscount }) => netAmount < 0 || lineDiscount < 0),
    ).toEqual([]);
  });
});
