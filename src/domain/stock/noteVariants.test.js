import { buildProduct, buildVariant } from "../../../test/builders";
import { getVariantLabel } from "../products";
import { findNoteVariant } from "./noteVariants";

function buildGarment(name, sizes, colors) {
  const attrsList = colors.flatMap((color) => sizes.map((size) => ({ size, color })));
  return buildProduct({ name, variants: attrsList.map((attrs) => buildVariant({ attrs })) });
}

const SHIRT = buildGarment("Blue Bay shirt", ["S", "L", "XXL"], ["Blue", "Light blue", "白色"]);

test.each([
  ["Shirt BLUE", "L", "L / Blue"],
  ["Shirt light-blue", "S", "S / Light blue"],
  ["Shirt Blue", "2XL", "XXL / Blue"],
  ["Men's shirt (Blue/L)", null, "L / Blue"],
  ["Blue Bay shirt 白色", "S", "S / 白色"],
  ["衬衫白色L", null, "L / 白色"],
])("reads %s in size column %s as %s", (noteName, noteSize, expectedLabel) => {
  expect(getVariantLabel(findNoteVariant({ noteName, noteSize }, SHIRT))).toBe(expectedLabel);
});

test.each([
  ["Blue Bay shirt", "L"],
  ["Shirt Blue", "M"],
  ["Shirt Blue S-L", null],
])("finds no variant for %s in size column %s", (noteName, noteSize) => {
  expect(findNoteVariant({ noteName, noteSize }, SHIRT)).toBeNull();
});

test("does not put another size into a product's only variant", () => {
  const line = { noteName: "Coat", noteSize: "L" };

  expect(findNoteVariant(line, buildGarment("Coat", ["M"], [""]))).toBeNull();
});

test("puts every size into a product that has no sizes", () => {
  const product = buildProduct();

  expect(findNoteVariant({ noteName: "Socks", noteSize: "L" }, product)).toBe(product.variants[0]);
});
