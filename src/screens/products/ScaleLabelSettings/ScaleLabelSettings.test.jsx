import { pressButton } from "../../../../test/renderApp";
import { listPayloads, renderProducts } from "../../../../test/renderProducts";

test("the scale label layout is chosen by how it reads a label", async () => {
  const app = await renderProducts({ path: "scale-label-settings" });

  await app.scanCode("2100123007509");
  await pressButton(/Item 123 · 0\.750 kg/, "radio");

  expect(listPayloads(app)).toEqual([{ scaleLabelLayout: "FFWWWWWNNNNNC" }]);
});
