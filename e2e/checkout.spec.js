import { DEMO_PHONES, SAMPLE_BARCODES } from "../dev/demoAccounts";
import {
  enterSignInCode,
  getButton,
  getField,
  getText,
  openTab,
  payInCash,
  pressButton,
  scanCode,
  signIn,
  waitForAnimations,
  waitUntilSynced,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { generatePhone } from "./support/storeClient";

const TEA = { name: "Tea", price: 250, barcode: "725272730706" };

test("acceptance 1: a new store sells a catalog barcode at its reference price", async ({
  page,
}) => {
  await enterSignInCode(page, generatePhone());
  await getField(page, "Shop name").fill("Harbour Grocers");
  await pressButton(page, "What do you sell?");
  await page.getByRole("radio", { name: "Convenience store" }).click();
  await pressButton(page, "Create store");
  await expect(getText(page, "Scan to add first product")).toBeVisible();

  await scanCode(page, SAMPLE_BARCODES.catalog);

  await expect(getButton(page, "Pay $1.00")).toBeVisible();
  await openTab(page, "Products");
  await expect(getText(page, "Harbour Sparkling water")).toBeVisible();
});

test("acceptance 2: an unknown barcode is quick-added, sold and listed", async ({
  page,
  store,
}) => {
  await signIn(page, store.phone);

  await scanCode(page, SAMPLE_BARCODES.unknown);
  await getField(page, "Name").fill("Oat biscuits");
  await getField(page, "Price").fill("3.20");
  await pressButton(page, "Save and add to cart");

  await expect(getButton(page, "Pay $3.20")).toBeVisible();
  await openTab(page, "Products");
  await expect(getText(page, "Oat biscuits")).toBeVisible();
});

test("acceptance 8: an offline cash sale reaches a second device", async ({
  page,
  secondPage,
  store,
}) => {
  await store.createProduct(TEA);
  await signIn(page, store.phone);
  await signIn(secondPage, store.phone);
  await openTab(secondPage, "Sales");
  await page.context().setOffline(true);

  await scanCode(page, TEA.barcode);
  await payInCash(page);
  await expect(getButton(page, "1 to sync")).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(secondPage, /02-000001.*\$2\.50/)).toBeVisible();
});

test("a sale completed just before the app is killed syncs after a restart", async ({
  page,
  store,
}) => {
  await store.createProduct(TEA);
  await signIn(page, store.phone);
  await page.route("**/sync*", (route) => route.abort());
  await scanCode(page, TEA.barcode);
  await payInCash(page);

  await page.goto("about:blank");
  await page.unrouteAll();
  await page.goto("/");

  await waitUntilSynced(page);
  expect((await store.pullRecords("sales")).map((sale) => sale.total)).toEqual([250]);
});

for (const target of ["the search field", "the page"]) {
  test(`ten quick scanner reads into ${target} give ten units`, async ({ page, store }) => {
    await store.createProduct(TEA);
    await signIn(page, store.phone);
    if (target === "the search field") await page.getByRole("searchbox").click();

    await page.keyboard.type(`${TEA.barcode}\n`.repeat(10));

    await expect(getButton(page, "Pay $25.00")).toBeVisible();
  });
}

test("a covered list renders no more rows than a visible one", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openTab(page, "Sales");

  await getButton(page, /^\d\d-\d{6}/)
    .first()
    .click();
  await expect(getButton(page, "Back")).toBeVisible();

  expect(await page.getByText(/^\d\d-\d{6}$/).count()).toBeLessThan(40);
});

test("a tall sheet keeps its position when the window shrinks", async ({ page, store }) => {
  await signIn(page, store.phone);
  await pressButton(page, "Add member");
  const closeButton = getButton(page, "Close");
  await waitForAnimations(page);
  const { y: initialY } = await closeButton.boundingBox();

  await page.setViewportSize({ width: 360, height: 640 });
  await waitForAnimations(page);

  expect((await closeButton.boundingBox()).y).toBeCloseTo(initialY, 0);
});

test("a second tab waits until the first one closes", async ({ page, store }) => {
  await signIn(page, store.phone);
  const secondTab = await page.context().newPage();

  await secondTab.goto("/");

  await expect(getText(secondTab, "Awning is open in another tab")).toBeVisible();
});
