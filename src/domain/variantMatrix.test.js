import { getVariantLabel } from "./products";
import { addOption, buildMatrixRows, createVariantDraft, removeOption } from "./variantMatrix";

const drafts = ["S", "M"].map((size) => createVariantDraft({ size, color: "Red" }));

test("the first size keeps the existing variant", () => {
  const draft = createVariantDraft();

  expect(addOption([draft], "size", "S")).toMatchObject([{ id: draft.id, attrs: { size: "S" } }]);
});

test("a further colour adds a variant for each size", () => {
  const labels = addOption(drafts, "color", "Blue").map(getVariantLabel);

  expect(labels).toEqual(["S / Red", "M / Red", "S / Blue", "M / Blue"]);
});

test("a repeated value adds nothing, whatever its case", () => {
  expect(addOption(drafts, "size", "m")).toHaveLength(2);
});

test("removing a size removes its variants", () => {
  expect(removeOption(drafts, "size", "S").map(getVariantLabel)).toEqual(["M / Red"]);
});

test("removing the only colour keeps the sizes", () => {
  expect(removeOption(drafts, "color", "Red").map(getVariantLabel)).toEqual(["S", "M"]);
});

test.each([
  [
    ["M", "L", "XS"],
    ["XS", "M", "L"],
  ],
  [
    ["10", "8", "12"],
    ["8", "10", "12"],
  ],
  [
    ["Small", "Large"],
    ["Small", "Large"],
  ],
])("the sizes %j are laid out as %j", (sizes, expectedLabels) => {
  const [{ cells }] = buildMatrixRows(sizes.map((size) => createVariantDraft({ size })));

  expect(cells.map(({ label }) => label)).toEqual(expectedLabels);
});
