import { DEMO_PHONES, PAYMENT_CODES, SAMPLE_BARCODES } from "../../dev/demoAccounts";
import {
  getButton,
  getField,
  openDrawerEntry,
  openTab,
  pressButton,
  scanCode,
  signIn,
} from "../support/actions";
import { buildCameraOptions } from "../support/barcodeVideo";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

const PHONE_ONLY = { isPhoneOnly: true };

test.use(buildCameraOptions(SAMPLE_BARCODES.catalog));

async function addByName(page, name) {
  await page.getByRole("searchbox").fill(name);
  await page.keyboard.press("Enter");
}

test("a sale in the demo store", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await captureScreen(page, "checkout/empty");
  await page.getByRole("searchbox").fill("co");
  await captureScreen(page, "checkout/search");
  await page.getByRole("searchbox").fill(SAMPLE_BARCODES.unknown);
  await captureScreen(page, "checkout/no-match");
  for (let count = 0; count < 3; count += 1) await addByName(page, "Greek yogurt");
  await addByName(page, "Cherries");
  await getField(page, "Weight").fill("0.750");
  await captureScreen(page, "checkout/weigh");
  await pressButton(page, /^Add to cart/);
  await scanCode(page, SAMPLE_BARCODES.box);
  await addByName(page, "Sea salt crisps");
  await pressButton(page, "Add member");
  await captureScreen(page, "checkout/member-picker", PHONE_ONLY);
  await page.getByRole("searchbox", { name: "Name or phone" }).fill("Mei");
  await pressButton(page, /^Mei Lin/);
  await captureScreen(page, "checkout/cart");

  await pressButton(page, /^Sparkling water/);
  await captureScreen(page, "checkout/line", PHONE_ONLY);
  await pressButton(page, "Close");
  await pressButton(page, "Discount");
  await captureScreen(page, "checkout/discount", PHONE_ONLY);
  await pressButton(page, "Close");
  await addByName(page, "T-shirt");
  await captureScreen(page, "checkout/variants");
  await pressButton(page, "Close");
  await pressButton(page, "Browse products");
  await captureScreen(page, "checkout/tiles", PHONE_ONLY);

  await pressButton(page, /^Pay /);
  await pressButton(page, "$30");
  await captureScreen(page, "payment/cash");
  await page.getByRole("radio", { name: "Card" }).click();
  await pressButton(page, "Split");
  await pressButton(page, /^Take /);
  await page.getByRole("radio", { name: "Scan code" }).click();
  await captureScreen(page, "payment/split");
  await getField(page, "Amount").fill("999");
  await captureScreen(page, "payment/invalid");
  await page.getByRole("radio", { name: "Scan code" }).click();
  await scanCode(page, PAYMENT_CODES.pendingForever);
  await captureScreen(page, "payment/pending");
  await pressButton(page, "Cancel this payment");
  await page.getByRole("radio", { name: "Cash" }).click();
  await pressButton(page, "$20");
  await pressButton(page, "Complete sale");
  await captureScreen(page, "payment/complete");

  await pressButton(page, "New sale");
  await openTab(page, "Sales");
  await captureScreen(page, "sales/list");
  await pressButton(page, "Filters");
  await captureScreen(page, "sales/filters");
  await pressButton(page, "Show sales");
  await getButton(page, /^\d\d-\d{6}/)
    .first()
    .click();
  await captureScreen(page, "sales/detail");
  await pressButton(page, "Back");
  await pressButton(page, "Menu");
  await captureScreen(page, "navigation/drawer");
});

test("a first product from the camera", async ({ page, store }) => {
  await signIn(page, store.phone);
  await captureScreen(page, "checkout/first-product");
  await pressButton(page, "Start scanning");
  await getButton(page, "Pay $1.00").waitFor();
  await captureScreen(page, "checkout/camera");
});

test("an empty store that goes offline", async ({ page, store }) => {
  await signIn(page, store.phone);
  await openTab(page, "Sales");
  await captureScreen(page, "sales/empty");
  await page.getByRole("searchbox").fill("999");
  await captureScreen(page, "sales/no-match");
  await openTab(page, "Checkout");
  await getButton(page, "Start scanning").waitFor();
  await scanCode(page, SAMPLE_BARCODES.catalog);
  await pressButton(page, "Hold");
  await pressButton(page, "Custom amount");
  await captureScreen(page, "checkout/custom-amount");
  await pressButton(page, "Close");

  await page.context().setOffline(true);
  await scanCode(page, SAMPLE_BARCODES.unknown);
  await getField(page, "Name").fill("Stone-ground organic oat biscuits with dark chocolate, 300 g");
  await getField(page, "Price").fill("abc");
  await pressButton(page, "Save and add to cart");
  await captureScreen(page, "checkout/quick-add-invalid");
  await getField(page, "Price").fill("12345.60");
  await pressButton(page, "Save and add to cart");
  await scanCode(page, "6901234567891");
  await captureScreen(page, "checkout/long-name-and-error");
  await pressButton(page, /^Pay /);
  await captureScreen(page, "payment/offline");
  await pressButton(page, "Back");
  await pressButton(page, "Held 1");
  await pressButton(page, "Discard this held cart");
  await captureScreen(page, "checkout/discard-held", PHONE_ONLY);
  await pressButton(page, "Cancel");
  await pressButton(page, "Close");

  await openDrawerEntry(page, "Settings");
  await pressButton(page, /^Sync/);
  await captureScreen(page, "sync/waiting");
});

test("a cashier's discount above the limit", async ({ page }) => {
  await signIn(page, DEMO_PHONES.cashier);
  await scanCode(page, SAMPLE_BARCODES.box);
  await pressButton(page, "Discount");
  await getField(page, "Percent off").fill("50");
  for (const name of ["Apply discount", /^Pay /]) await pressButton(page, name);
  await captureScreen(page, "checkout/approval", PHONE_ONLY);
});

test("sales that load slowly or fail to load", async ({ page, store }) => {
  const olderSales = /\/sales\?/;
  await signIn(page, store.phone);
  const pendingRoute = new Promise((resolve) => page.route(olderSales, resolve));
  await openTab(page, "Sales");
  await captureScreen(page, "sales/loading");
  await (await pendingRoute).abort();
  await captureScreen(page, "sales/error");
});
