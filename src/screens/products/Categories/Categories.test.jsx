import { fillField, pressButton } from "../../../../test/renderApp";
import { listPayloads, renderProducts } from "../../../../test/renderProducts";

test("a category is saved with its icon and colour", async () => {
  const app = await renderProducts({ path: "categories" });

  await pressButton("New category");
  await fillField("Category name", "Fruit");
  await pressButton("Green", "radio");
  await pressButton("Apple", "radio");
  await pressButton("Save category");

  expect(listPayloads(app)).toMatchObject([{ name: "Fruit", color: "success", icon: "nutrition" }]);
});
