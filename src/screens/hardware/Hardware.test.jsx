import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildProduct, buildSale } from "../../../test/builders";
import { listPrintouts } from "../../../test/printing";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

const BARCODE = "725272730706";
const product = buildProduct();
const sale = buildSale(product);
const records = { products: [product], sales: [sale] };

const setPeripherals = (app, state) =>
  act(async () => app.services.peripherals.state.setState(state));

async function connectBluetoothDevice(name) {
  await pressButton("Search for devices");
  await pressButton(name);
}

async function pressAndConfirm(name, confirmLabel) {
  // The first handler resolves only after the answer, so it cannot be awaited.
  fireEvent.press(await screen.findByRole("button", { name }));
  await pressButton(confirmLabel);
}

async function openWeighSheet(mainUnit = "kg") {
  const products = [buildProduct({ weighed: true, mainUnit, price: 1200 })];
  const app = await renderApp({ path: "scale-setup", records: { products } });
  await connectBluetoothDevice(/^Counter scale/);
  await pressButton("Back");
  await app.scanCode(BARCODE);
  await screen.findByText(/^\d\.\d{3} /);
  return app;
}

test.each([
  [{ bluetoothState: "PoweredOff" }, /^Bluetooth is off/],
  [{ bluetoothState: "Unauthorized" }, /Allow it in Settings/],
  [{ unpluggedKinds: ["receipt", "label", "scale"] }, /^Nothing found/],
])("says what to do when a search meets %j", async (state, expectedText) => {
  const app = await renderApp({ path: "printer-setup?kind=receipt" });
  await setPeripherals(app, state);

  await pressButton("Search for devices");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("refuses a mistyped network address", async () => {
  await renderApp({ path: "printer-setup?kind=receipt" });
  await pressButton("Network", "radio");
  await fillField("IP address", "192.0.2.300");

  await pressButton("Connect");

  expect(screen.getByText("Enter an address like 192.168.1.50.")).toBeOnTheScreen();
});

test("points to the phone app where no transport exists", async () => {
  await renderApp({ path: "scale-setup", services: { transports: {} } });

  expect(screen.getByText("Use the phone or tablet app to connect one")).toBeOnTheScreen();
});

test("forgets a printer after a confirmation", async () => {
  await renderApp({ path: "printer-setup?kind=receipt" });
  await connectBluetoothDevice(/^Counter printer/);

  await pressAndConfirm("Forget this device", "Forget this device");

  expect(screen.getByRole("button", { name: "Search for devices" })).toBeOnTheScreen();
});

test("discards a waiting job", async () => {
  const app = await renderApp({ path: "printer-setup?kind=receipt" });
  await connectBluetoothDevice(/^Counter printer/);
  await setPeripherals(app, { unpluggedKinds: ["receipt"] });
  await pressButton("Test print");
  await screen.findByText(/^1 printout is waiting/);

  await pressAndConfirm("Discard Test print", "Discard");

  expect(screen.queryByText(/printout is waiting/)).toBeNull();
});

test("prints the test label in the chosen language", async () => {
  const app = await renderApp({ path: "printer-setup?kind=label" });
  await connectBluetoothDevice(/^Shelf label printer/);
  await pressButton(/^Printer language/);
  await pressButton("ESC/POS", "radio");

  await pressButton("Test print");

  await waitFor(() => expect(listPrintouts(app.services, "label")[0]).toContain("[next label]"));
});

test("names the product that the scanner test reads", async () => {
  const app = await renderApp({ path: "hardware", records });

  await app.scanCode(BARCODE);

  expect(screen.getByText("Read 725272730706: Tea")).toBeOnTheScreen();
});

test.each([
  ["2100001027506", "Read 2100001027506: Tea 2.750 kg"],
  ["2100002027505", /No product has .* 2/],
])("explains the scale label %s in the scanner test", async (barcode, expectedText) => {
  const products = [buildProduct({ weighed: true, mainUnit: "kg", scaleItemCode: "1" })];
  const store = { scaleLabelLayout: "FFWWWWWNNNNNC" };
  const app = await renderApp({ path: "hardware", records: { products }, store });

  await app.scanCode(barcode);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("opens the guide from a device's set-up", async () => {
  await renderApp({ path: "printer-setup?kind=label" });

  await pressButton(/^Need help/);

  expect(await screen.findByText(/^Scratch a label/)).toBeOnTheScreen();
});

test("adds a label for each chosen product and keeps the copies of the others", async () => {
  const products = [product, buildProduct({ name: "Leeks", barcode: "L1" })];
  const app = await renderApp({ path: `labels?productIds=${product.id}`, records: { products } });
  await app.scanCode(BARCODE);

  for (const name of ["Choose products", "Select these", "Done"]) await pressButton(name);

  expect(screen.getByRole("button", { name: "Print 3 labels" })).toBeOnTheScreen();
});

test("adds a label for a product's 2D code", async () => {
  const app = await renderApp({ path: "labels", records });

  await app.scanCode(`https://example.com/01/00${BARCODE}`);

  expect(screen.getByRole("button", { name: "Print 1 label" })).toBeOnTheScreen();
});

test("reprints a sale as a copy through the print dialog", async () => {
  const documents = { printHtml: jest.fn() };
  await renderApp({ path: `sale-detail?saleId=${sale.id}`, records, services: { documents } });

  await pressButton("Print again");

  expect(documents.printHtml).toHaveBeenCalledWith(expect.stringContaining("COPY"));
});

test("shares a receipt", async () => {
  const documents = { shareHtml: jest.fn() };
  await renderApp({ path: `sale-detail?saleId=${sale.id}`, records, services: { documents } });

  await pressButton("Share");

  expect(documents.shareHtml.mock.calls).toEqual([
    [expect.stringContaining("$2.50"), "Sale 09-000001"],
  ]);
});

test("prints the typed copies of a selected product on an A4 sheet", async () => {
  const documents = { printHtml: jest.fn() };
  await renderApp({ path: `labels?productIds=${product.id}`, records, services: { documents } });
  await pressButton(/^Tea/);
  await fillField("Copies", "3");
  await pressButton("Done");

  await pressButton("Print 3 labels");

  expect(documents.printHtml.mock.calls[0][0].match(/>Tea</g)).toHaveLength(3);
});

test("subtracts the tare from the scale's weight", async () => {
  const app = await openWeighSheet();
  await pressButton("Tare");
  await setPeripherals(app, { kg: 1 });
  await screen.findByText("0.250 kg");

  await pressButton(/^Add to cart/);

  expect(screen.getByRole("button", { name: /^Pay/ })).toHaveTextContent(/\$3\.00/);
});

test("converts the scale's 0.750 kg for a product priced by the pound", async () => {
  await openWeighSheet("lb");

  await pressButton(/^Add to cart/);

  expect(screen.getByRole("button", { name: /^Pay/ })).toHaveTextContent(/\$19\.84/);
});

test("refuses a weight that is still moving", async () => {
  const app = await openWeighSheet();
  await setPeripherals(app, { isMoving: true });
  await screen.findByText("Settling");

  await pressButton(/^Add to cart/);

  expect(screen.getByText(/^Wait for a steady weight/)).toBeOnTheScreen();
});

test("prefers a typed weight to the scale's", async () => {
  await openWeighSheet();
  await fillField("Weight", "2");

  await pressButton(/^Add to cart/);

  expect(screen.getByRole("button", { name: /^Pay/ })).toHaveTextContent(/\$24\.00/);
});
