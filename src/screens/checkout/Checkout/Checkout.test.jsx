import { act, fireEvent, screen } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import { BackHandler, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  buildMember,
  buildProduct,
  buildPromotion,
  buildStockLevel,
  buildUnit,
} from "../../../../test/builders";
import { advanceTime, fillField, pressButton, renderApp } from "../../../../test/renderApp";
import { BARCODE, getPayButton, renderCart } from "../../../../test/renderCart";

async function changePrice(text) {
  await pressButton(/^Tea/);
  await fillField("Price", text);
  await pressButton("Save");
}

test("prompts an empty store to scan", async () => {
  await renderApp();

  expect(screen.getByText("Scan to add first product")).toBeOnTheScreen();
});

test("keeps two scans apart when the scanner input is not cleared between them", async () => {
  await renderApp({ records: { products: [buildProduct()] } });
  const input = screen.getByTestId("scanner-input", { includeHiddenElements: true });

  for (const text of [BARCODE, BARCODE + BARCODE]) {
    await act(async () => input.props.onSubmitEditing({ nativeEvent: { text } }));
  }

  expect(getPayButton()).toHaveTextContent(/\$5\.00/);
});

test("sells a product found by name", async () => {
  await renderApp({ records: { products: [buildProduct({ name: "Crème fraîche" })] } });

  await fillField("Scan or search", "creme");
  await pressButton(/^Crème/);

  expect(getPayButton()).toHaveTextContent(/\$2\.50/);
});

test("switches a line to the secondary unit", async () => {
  await renderCart({ product: buildProduct({ unitConversions: [buildUnit({ price: 2400 })] }) });

  await pressButton(/^Tea/);
  await pressButton("box of 12", "radio");
  await pressButton("Save");

  expect(getPayButton()).toHaveTextContent(/\$24\.00/);
});

test("names a barcode with a wrong check digit", async () => {
  const { scanCode } = await renderApp();

  await scanCode("6901234567891");

  expect(screen.getByRole("alert")).toHaveTextContent(/6901234567891 isn't a valid barcode/);
});

test("restores a removed line with Undo", async () => {
  await renderCart();
  await pressButton("One less: Tea");

  await pressButton("Undo");

  expect(getPayButton()).toHaveTextContent(/\$2\.50/);
});

test("warns when the cart exceeds the counted stock", async () => {
  const product = buildProduct();
  await renderCart({ product, records: { stockLevels: [buildStockLevel(product, 1)] } });

  await pressButton("One more: Tea");

  expect(screen.getByText("Only 1 in stock")).toBeOnTheScreen();
});

test("hints at the units that complete a promotion", async () => {
  const product = buildProduct();

  await renderCart({
    product,
    records: { promotions: [buildPromotion({ productIds: [product.id] })] },
  });

  expect(screen.getByText("Add 2 more to get one free")).toBeOnTheScreen();
});

test("starts a scheduled promotion on time while offline", async () => {
  const product = buildProduct();
  const startsAt = "2027-01-15T12:00:00.300Z";
  const promotion = buildPromotion({
    type: "timed_discount",
    params: { discountPct: 20 },
    productIds: [product.id],
    startsAt,
  });
  const { server, setOnline } = await renderCart({ product, records: { promotions: [promotion] } });
  await setOnline(false);

  server.clock.time = Date.parse(startsAt);

  expect(await screen.findByText("20% off")).toBeOnTheScreen();
});

test("applies the level discount of the chosen member", async () => {
  const memberLevels = [{ id: "gold", name: "Gold", minSpend: 0, discountPct: 10 }];
  await renderCart({ records: { members: [buildMember()], memberLevels } });

  await pressButton("Add member");
  await pressButton(/Mei Lin/);

  expect(getPayButton()).toHaveTextContent(/\$2\.25/);
});

test("lets a cashier correct the reference price of an unsold catalog product", async () => {
  const { server } = await renderCart({
    role: "cashier",
    product: buildProduct({ catalogRef: "usda" }),
  });

  await changePrice("1.80");

  expect(server.listRecords("products")[0].price).toBe(180);
});

test("offers an owner to keep a changed price", async () => {
  const { server } = await renderCart();
  await changePrice("2.80");

  await pressButton("Keep this price");

  expect(server.listRecords("products")[0].price).toBe(280);
});

test("takes a manual discount off the total", async () => {
  await renderCart();

  await pressButton("Discount");
  await fillField("Percent off", "10");
  await pressButton("Apply discount");

  expect(getPayButton()).toHaveTextContent(/\$2\.25/);
});

test("resumes a held cart", async () => {
  await renderCart();
  await pressButton("Hold");

  await pressButton("Held 1");
  await pressButton(/Tea/);

  expect(getPayButton()).toHaveTextContent(/\$2\.50/);
});

test("counts a code that stays in front of the camera once", async () => {
  await renderApp({ records: { products: [buildProduct()] } });
  await pressButton("Scan with the camera");
  const camera = screen.UNSAFE_getByType("CameraView");

  await act(async () =>
    [1, 2, 3].forEach(() => fireEvent(camera, "barcodeScanned", { data: BARCODE })),
  );

  expect(getPayButton()).toHaveTextContent(/\$2\.50/);
});

test("offers typing when the camera is denied", async () => {
  useCameraPermissions.mockReturnValue([
    { status: "denied", canAskAgain: false },
    jest.fn(),
    jest.fn(),
  ]);
  await renderApp();

  await pressButton("Scan with the camera");

  expect(screen.getByText(/Allow it, or type the barcode/)).toBeOnTheScreen();
});

test.each([
  [-100, "$0.00"],
  [-40, "$2.50"],
])("a swipe of %i dp on the only line leaves %s to pay", async (translationX, expected) => {
  await renderCart();

  await act(async () =>
    fireGestureHandler(getByGestureTestId("swipe-to-remove"), [{ translationX }]),
  );

  expect(getPayButton()).toHaveAccessibleName(`Pay ${expected}`);
});

test("sells a product whose typed name has a digit", async () => {
  await renderApp({ records: { products: [buildProduct({ name: "7Up 330 ml" })] } });
  const field = screen.getByLabelText("Scan or search");

  await act(async () => fireEvent(field, "submitEditing", { nativeEvent: { text: "7up" } }));

  expect(getPayButton()).toHaveTextContent(/\$2\.50/);
});

test("looks a typed barcode up in the catalog", async () => {
  const { server } = await renderApp();
  server.catalogItems.push({ barcode: BARCODE, name: "Tea", brand: "", spec: "", refPrice: 130 });
  await fillField("Scan or search", BARCODE);

  await pressButton("Look up this barcode");

  expect(getPayButton()).toHaveTextContent(/\$1\.30/);
});

test("shows a discount that remains on an emptied cart", async () => {
  await renderCart();
  await pressButton("Discount");
  await fillField("Percent off", "10");
  await pressButton("Apply discount");

  await pressButton("One less: Tea");

  expect(screen.getByRole("button", { name: "10% off" })).toBeEnabled();
});

test("counts a tile's units in the cart", async () => {
  await renderCart();
  await pressButton("Browse products");

  await pressButton(/^Tea/);

  expect(screen.getByText("× 2")).toBeOnTheScreen();
});

test("tops up the cart's member without leaving Checkout", async () => {
  const { server } = await renderCart({ records: { members: [buildMember()] } });
  for (const name of ["Add member", /Mei Lin/, /Mei Lin/, "Top up"]) await pressButton(name);
  await fillField("Amount", "20");

  await pressButton(/^Take payment/);

  expect(server.listRecords("members")[0].balance).toBe(2000);
});

test("hides a toast on time when a sheet opens meanwhile", async () => {
  const { scanCode } = await renderApp();
  await scanCode("6901234567891");
  await advanceTime(4000);
  await pressButton("Discount");

  await advanceTime(2000);

  expect(screen.queryByText(/isn't a valid barcode/)).toBeNull();
});

if (Platform.OS === "android") {
  test("returns from the tiles to the cart on the back button", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderCart();
    await pressButton("Browse products");
    const [, pressBack] = addListener.mock.lastCall;

    await act(async () => pressBack());

    expect(screen.getByRole("button", { name: "One more: Tea" })).toBeOnTheScreen();
  });
}
