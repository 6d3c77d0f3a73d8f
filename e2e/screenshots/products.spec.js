import { DEMO_PHONES, SAMPLE_BARCODES } from "../../dev/demoAccounts";
import { getButton, getField, getText, openTab, pressButton, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { chooseFile } from "../support/files";
import { test } from "../support/fixtures";

const PHONE_ONLY = { isPhoneOnly: true };
const PRODUCT_LIST = `Item,Department,EAN,Retail price,Qty,Supplier
Oat milk 1 L,Dairy,9520000900011,2.80,24,Northside
Rye crackers,Snacks,6.9E+12,1.90,12,Northside
Lemon curd,Pantry,,abc,6,Hillside
Oat milk 6-pack,Dairy,9520000900011,15.00,4,Northside
Gift wrap,Gifts,,,,`;

function scrollTo(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

test("the product list", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openTab(page, "Products");
  await captureScreen(page, "products/list");
  await page.getByRole("searchbox").fill("Velvet");
  await captureScreen(page, "products/no-match", PHONE_ONLY);
  await page.getByRole("searchbox").clear();
  await pressButton(page, "Select");
  for (const index of [0, 2, 3]) await page.getByRole("checkbox").nth(index).click();
  await captureScreen(page, "products/selection");
  await pressButton(page, "Edit 3 products");
  await captureScreen(page, "products/bulk-actions", PHONE_ONLY);
  await pressButton(page, "Change prices");
  await getField(page, "Percentage").fill("10");
  await captureScreen(page, "products/price-change", PHONE_ONLY);
  await page.goto("/categories");
  await getButton(page, /^Drinks/).waitFor();
  await captureScreen(page, "products/categories");
  await pressButton(page, /^Drinks/);
  await captureScreen(page, "products/category");
  await page.goto("/scale-label-settings");
  await getField(page, "A label from your scale").fill("2100123007509");
  await captureScreen(page, "products/scale-labels");
  await page.goto("/credits");
  await getText(page, "Open Prices").waitFor();
  await captureScreen(page, "products/credits");
});

test("a cashier's view of a product", async ({ page }) => {
  await signIn(page, DEMO_PHONES.cashier);
  await openTab(page, "Products");
  await page.getByRole("searchbox").fill("T-shirt");
  await pressButton(page, /T-shirt/);
  await captureScreen(page, "products/detail");
});

test("the product form", async ({ page }) => {
  await signIn(page, DEMO_PHONES.clerk);
  await page.getByRole("searchbox").fill("Sparkling");
  await pressButton(page, /^Sparkling water/);
  await captureScreen(page, "products/edit");
  await scrollTo(getText(page, "Units"));
  await captureScreen(page, "products/edit-units");
  await pressButton(page, "Back");
  await page.getByRole("searchbox").fill("T-shirt");
  await pressButton(page, /T-shirt/);
  await scrollTo(getText(page, "Stock and barcodes"));
  await captureScreen(page, "products/edit-matrix");
  await pressButton(page, /^M \//);
  await captureScreen(page, "products/edit-variant", PHONE_ONLY);
  await pressButton(page, "Close");
  await pressButton(page, "Enter stock");
  await captureScreen(page, "products/edit-stock");
  await pressButton(page, "Close");
  await pressButton(page, "Archive");
  await captureScreen(page, "products/archive");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");
  await pressButton(page, "Add product");
  await getField(page, "Barcode").fill(SAMPLE_BARCODES.box);
  await pressButton(page, "Save product");
  await scrollTo(getText(page, "Pricing"));
  await captureScreen(page, "products/edit-invalid");
});

test("import and export", async ({ page, store }) => {
  await signIn(page, store.phone);
  await openTab(page, "Products");
  await captureScreen(page, "products/empty");
  await pressButton(page, "Import a product list");
  await captureScreen(page, "imports/start");
  await chooseFile(page, "Choose a file", { name: "old.csv", content: [0xc3, 0xfb] });
  await captureScreen(page, "imports/error");
  await chooseFile(page, "Choose a file", { name: "price list.csv", content: PRODUCT_LIST });
  await captureScreen(page, "imports/preview");
  await scrollTo(getText(page, /^Columns/));
  await captureScreen(page, "imports/columns");
  await pressButton(page, "Import 3 products");
  await captureScreen(page, "imports/finished");
  await page.goto("/export");
  await getButton(page, "Export products").waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "imports/export-offline");
});
