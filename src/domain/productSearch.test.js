import { buildProduct, buildVariant } from "../../test/builders";
import { searchProducts } from "./productSearch";

function findNames(query, ...productFields) {
  const products = productFields.map((fields) => buildProduct(fields));
  const productsById = new Map(products.map((product) => [product.id, product]));
  return searchProducts(productsById, query).map((product) => product.name);
}

test("sorts matches by name", () => {
  const names = findNames("tea", { name: "Mint tea" }, { name: "Rice" }, { name: "Black tea" });

  expect(names).toEqual(["Black tea", "Mint tea"]);
});

test("ignores case, accents and word order", () => {
  expect(findNames("FRAICHE creme", { name: "Crème fraîche" })).toEqual(["Crème fraîche"]);
});

test("matches pinyin initials", () => {
  expect(findNames("pg", { name: "苹果", nameInitials: "pg" })).toEqual(["苹果"]);
});

test("matches a variant's colour", () => {
  const variants = [buildVariant({ attrs: { color: "Navy" } })];

  expect(findNames("navy tee", { name: "Tee", variants }, { name: "Long tee" })).toEqual(["Tee"]);
});

test("leaves out the barcode of a removed variant", () => {
  const variants = [buildVariant(), buildVariant({ barcodes: ["TEE-S"], isArchived: true })];

  expect(findNames("TEE-S", { variants })).toEqual([]);
});

test("leaves out archived products", () => {
  expect(findNames("tea", { name: "Tea", isArchived: true })).toEqual([]);
});

test("finds the product after one whose name has a line break", () => {
  expect(findNames("tea", { name: "Brown\nrice" }, { name: "Tea" })).toEqual(["Tea"]);
});
