import { buildProduct, buildUnit, buildVariant } from "../../test/builders";
import { buildPriceChange, calculateMargin } from "./productPrices";

const product = buildProduct({
  price: 105,
  variants: [buildVariant(), buildVariant({ price: 200 })],
  unitConversions: [buildUnit({ price: 1000 })],
});

test.each([
  ["raiseByPercent", 116, 220, 1100],
  ["lowerByPercent", 94, 180, 900],
  ["raiseByAmount", 115, 210, 1120],
  ["lowerByAmount", 95, 190, 880],
])("%s of 10 moves the product, variant and box prices", (type, price, variantPrice, boxPrice) => {
  expect(buildPriceChange(product, { type, value: 10 })).toMatchObject({
    price,
    variants: [{ price: variantPrice }],
    unitConversions: [{ price: boxPrice }],
  });
});

test("one price replaces the variants' own prices", () => {
  expect(buildPriceChange(product, { type: "setPrice", value: 300 })).toMatchObject({
    price: 300,
    variants: [{ price: null }],
  });
});

test("a price that is asked for at checkout stays 0", () => {
  const change = { type: "raiseByAmount", value: 50 };

  expect(buildPriceChange(buildProduct({ price: 0 }), change).price).toBe(0);
});

test("a change that makes a product free is refused", () => {
  expect(() => buildPriceChange(product, { type: "lowerByAmount", value: 105 })).toThrow("price=0");
});

test("the margin leaves out included tax", () => {
  expect(calculateMargin(1200, 600, 0.2)).toEqual({ profit: 400, marginPct: 40 });
});
