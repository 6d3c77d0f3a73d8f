import { screen } from "@testing-library/react-native";

import { buildProduct, buildPromotion, buildVariant } from "../../../../../test/builders";
import { fillField, pressButton, renderApp, turnOnSwitch } from "../../../../../test/renderApp";
import { BARCODE, getPayButton, renderCart } from "../../../../../test/renderCart";

test("prices a typed weight", async () => {
  await renderCart({ product: buildProduct({ weighed: true, mainUnit: "kg", price: 1200 }) });

  await fillField("Weight", "0,750");
  await pressButton(/^Add to cart/);

  expect(getPayButton()).toHaveTextContent(/\$9\.00/);
});

test("shows the marked-down amount while weighing", async () => {
  const product = buildProduct({ weighed: true, mainUnit: "kg", price: 1200 });
  const offer = { type: "timed_discount", params: { discountPct: 30 }, productIds: [product.id] };
  await renderCart({ product, records: { promotions: [buildPromotion(offer)] } });

  await fillField("Weight", "0.750");

  expect(screen.getByRole("button", { name: /^Add to cart/ })).toHaveTextContent(/\$6\.30/);
});

test("asks for the price of a product that has none", async () => {
  await renderCart({ product: buildProduct({ price: 0 }) });

  expect(screen.getByText("This product has no fixed price.")).toBeOnTheScreen();
});

test("sells the chosen variant at its own price", async () => {
  const variants = [
    buildVariant({ attrs: { size: "S" } }),
    buildVariant({ attrs: { size: "XL" }, price: 900 }),
  ];
  await renderApp({ records: { products: [buildProduct({ variants })] } });

  await pressButton("Browse products");
  await pressButton(/^Tea/);
  await pressButton(/^XL/);

  expect(getPayButton()).toHaveTextContent(/\$9\.00/);
});

test("sells a custom amount", async () => {
  await renderApp();

  await pressButton("Browse products");
  await pressButton("Custom amount");
  await fillField("Amount", "4.40");
  await pressButton("Add to cart");

  expect(getPayButton()).toHaveTextContent(/\$4\.40/);
});

test("refuses a quick-add price of abc", async () => {
  const { scanCode } = await renderApp();
  await scanCode(BARCODE);

  await fillField("Price", "abc");
  await pressButton("Save and add to cart");

  expect(screen.getByText("Enter a number with up to 2 decimals.")).toBeOnTheScreen();
});

test("quick-adds a weighed product in the unit that the store already uses", async () => {
  const plums = buildProduct({ barcode: "PLUMS", weighed: true, mainUnit: "lb" });
  const { scanCode } = await renderApp({ records: { products: [plums] } });
  await scanCode(BARCODE);

  await fillField("Name", "Figs");
  await turnOnSwitch("Sold by weight");
  await fillField("Price per lb", "4");
  await pressButton("Save and add to cart");

  expect(await screen.findByText("$4.00 / lb")).toBeOnTheScreen();
});

test("sells the size and colour that is pressed in the grid", async () => {
  const variants = ["Navy", "White"].flatMap((color) =>
    ["S", "M"].map((size) => buildVariant({ attrs: { size, color } })),
  );
  await renderApp({ records: { products: [buildProduct({ name: "Tee", variants })] } });
  await fillField("Scan or search", "Tee");
  await pressButton(/^Tee/);

  await pressButton(/^M \/ White/);

  expect(screen.getByText(/^Tee.*M \/ White/)).toBeOnTheScreen();
});

test("hides the quick-add cost from a cashier", async () => {
  const { scanCode } = await renderApp({ role: "cashier" });

  await scanCode(BARCODE);

  expect(screen.getByLabelText("Price")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Cost (optional)")).toBeNull();
});
