import { readFile } from "node:fs/promises";

import {
  getButton,
  getField,
  getText,
  openTab,
  payInCash,
  pressButton,
  scanCode,
  signIn,
  waitUntilSynced,
} from "./support/actions";
import { chooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";

const BARCODE = "725272730706";

async function openProducts(page, store) {
  await signIn(page, store.phone);
  await openTab(page, "Products");
}

async function fillFields(page, values) {
  for (const [label, text] of Object.entries(values)) await getField(page, label).fill(text);
}

/** Saves `values` in the form behind `buttonName` on each page while offline, then reconnects. */
async function saveOffline(store, buttonName, edits) {
  for (const [page, values] of edits) {
    await openProducts(page, store);
    await page.context().setOffline(true);
    await pressButton(page, buttonName);
    await fillFields(page, values);
    await pressButton(page, "Save product");
    await expect(getButton(page, "Select")).toBeVisible();
  }
  for (const [page] of edits) {
    await page.context().setOffline(false);
    await waitUntilSynced(page);
  }
}

test("acceptance 4: selling 5 bottles from 2 boxes of 12 leaves 1 box 7 bottles", async ({
  page,
  store,
}) => {
  await openProducts(page, store);
  await pressButton(page, "Add product");
  await pressButton(page, /^Main unit/);
  await page.getByRole("radio", { name: "bottle" }).click();
  await pressButton(page, /^Add a bigger unit/);
  await fillFields(page, {
    Name: "Water",
    Price: "1",
    Barcode: BARCODE,
    Holds: "12",
    "In stock": "24",
  });
  await pressButton(page, "Save product");
  await expect(getButton(page, /^Water.*2 boxes/)).toBeVisible();

  await openTab(page, "Checkout");
  for (let count = 0; count < 5; count += 1) await scanCode(page, BARCODE);
  await payInCash(page);

  await pressButton(page, "New sale");
  await waitUntilSynced(page);
  await openTab(page, "Products");
  await expect(getText(page, "1 box 7 bottles")).toBeVisible();
});

test("offline edits of different fields on two devices both survive", async ({
  page,
  secondPage,
  store,
}) => {
  await store.createProduct({ name: "Tea", price: 250 });

  await saveOffline(store, /^Tea/, [
    [page, { Name: "Green tea" }],
    [secondPage, { Price: "3" }],
  ]);

  expect(await store.pullRecords("products")).toMatchObject([{ name: "Green tea", price: 300 }]);
});

test("one barcode created on two offline devices gives one product", async ({
  page,
  secondPage,
  store,
}) => {
  await saveOffline(store, "Add product", [
    [page, { Name: "Tea", Price: "2", Barcode: BARCODE }],
    [secondPage, { Name: "Green tea", Price: "3", Barcode: `0${BARCODE}` }],
  ]);

  await expect(getButton(page, /tea/i)).toHaveText([/Green tea.*\$3\.00/]);
  await expect(getButton(secondPage, /tea/i)).toHaveText([/Green tea.*\$3\.00/]);
});

test("a variant from the matrix sells at its own price", async ({ page, store }) => {
  await openProducts(page, store);
  await pressButton(page, "Add product");
  await pressButton(page, /^Add sizes or colours/);
  await fillFields(page, { Name: "Tee", Price: "14", Sizes: "S, M", Colours: "Red, Blue" });
  await page.keyboard.press("Enter");
  await pressButton(page, /^M \/ Blue/);
  await fillFields(page, { "Own price": "16", Barcode: BARCODE });
  await pressButton(page, "Done");
  await pressButton(page, "Save product");

  await openTab(page, "Checkout");
  await scanCode(page, BARCODE);

  await expect(getButton(page, "Pay $16.00")).toBeVisible();
});

test("a photo is saved with its product", async ({ page, store }) => {
  await store.createProduct({ name: "Tea", price: 250 });
  await openProducts(page, store);
  await pressButton(page, /^Tea/);
  await pressButton(page, "Product photo");

  await chooseFile(page, "Choose from gallery", "src/assets/icon.png");
  await pressButton(page, "Save product");

  await expect(getButton(page, /^Tea/).locator("img")).toBeVisible();
});

test("a file with unknown titles imports once its columns are chosen", async ({ page, store }) => {
  await openProducts(page, store);
  await pressButton(page, "Import a product list");
  await chooseFile(page, "Choose a file", { name: "list.csv", content: "Name;Preis\nTee;2,50" });

  await pressButton(page, /^Preis/);
  await page.getByRole("radio", { name: "Price" }).click();
  await pressButton(page, "Import 1 product");

  await pressButton(page, "See products");
  await expect(getButton(page, /^Tee.*\$2\.50/)).toBeVisible();
});

test("an exported workbook has nothing to import", async ({ page, store }) => {
  await store.createProduct({ name: "=Tea", price: 250, barcode: "00123", stock: 4 });
  await signIn(page, store.phone);
  await page.goto("/export");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export products"),
  ]);
  const content = await readFile(await download.path());

  await page.goto("/import");
  await chooseFile(page, "Choose a file", { name: download.suggestedFilename(), content });

  await expect(getText(page, "00123 · 4 in stock")).toBeVisible();
  await expect(getButton(page, "Nothing to import")).toBeDisabled();
});
