import { buildProduct, buildStockLevel, buildUnit, buildVariant } from "../../../test/builders";
import { buildCountPayload } from "./counts";
import { assignProduct, createIntakeLine, findLineProblem } from "./intakeLines";
import { convertPurchaseItem, findCostRise, listReceivedLabels } from "./intakes";

const WATER = buildProduct({ mainUnit: "bottle", price: 100, unitConversions: [buildUnit()] });
const TEA = buildProduct();
const CHERRIES = buildProduct({ mainUnit: "kg", weighed: true });
const SHIRT = buildProduct({ variants: [buildVariant(), buildVariant()] });

const buildLine = (product, fields, options) =>
  assignProduct(createIntakeLine(fields), product, options);

test.each([
  ["box", WATER, { unit: "box", factor: 12 }],
  ["case", WATER, { unit: "box", factor: 12 }],
  ["piece", WATER, { unit: "bottle", factor: 1 }],
  ["case", TEA, { unit: "case", factor: null }],
  ["斤", CHERRIES, { unit: "kg", qty: 2, cost: 1200 }],
  ["kg", { ...CHERRIES, mainUnit: "斤" }, { unit: "斤", qty: 8, cost: 300 }],
])("resolves the note unit %s (case %#)", (noteUnit, product, expected) => {
  expect(buildLine(product, { noteUnit, qty: 4, cost: 600 })).toMatchObject(expected);
});

test("applies a remembered pack size", () => {
  expect(buildLine(TEA, { noteUnit: "case" }, { factor: 24 })).toMatchObject({
    unit: "case",
    factor: 24,
  });
});

test.each([
  [TEA, { qty: 2 }, null],
  [TEA, { qty: null }, "qtyMissing"],
  [TEA, { qty: 2.5 }, "qtyFractional"],
  [WATER, { qty: 2.5, noteUnit: "box" }, null],
  [WATER, { qty: 9000, noteUnit: "box" }, "qtyTooLarge"],
  [SHIRT, { qty: 2 }, "splitIncomplete"],
])("finds what blocks a line (case %#)", (product, fields, expected) => {
  expect(findLineProblem(buildLine(product, fields), product)).toBe(expected);
});

test("gives the margin that a higher box cost leaves on one bottle", () => {
  const line = buildLine(WATER, { noteUnit: "box", cost: 720 });

  expect(findCostRise(line, WATER, 50, true)).toMatchObject({ cost: 60, marginPct: 40 });
});

test("receives a purchase item in whole boxes at the box cost", () => {
  const item = { id: WATER.variants[0].id, qty: 24, product: WATER };

  expect(convertPurchaseItem(item, 50)).toMatchObject({ qty: 2, unit: "box", cost: 600 });
});

test("offers a label for each unit, and one for weighed goods", () => {
  const lines = [buildLine(WATER, { noteUnit: "box", qty: 2 }), buildLine(CHERRIES, { qty: 7.5 })];
  const products = new Map([WATER, CHERRIES].map((product) => [product.id, product]));

  expect(listReceivedLabels(lines, products).map(({ copies }) => copies)).toEqual([24, 1]);
});

test("deducts a sale made between counting a shelf and confirming the count", () => {
  const level = buildStockLevel(TEA, 8);
  const line = { id: level.id, qty: 9, expectedQty: 10 };

  expect(buildCountPayload([line], new Map([[level.id, level]])).lines[0].qty).toBe(7);
});
