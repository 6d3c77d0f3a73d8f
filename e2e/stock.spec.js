import { randomUUID } from "node:crypto";

import { subDays } from "date-fns/subDays";

import {
  getButton,
  getText,
  openDrawerEntry,
  pressButton,
  scanCode,
  signIn,
} from "./support/actions";
import { chooseFromGallery, renderNotePhoto } from "./support/deliveryNotes";
import { expect, test } from "./support/fixtures";

const TEA = { name: "Jasmine tea", price: 650, cost: 400, barcode: "725272730706" };
const NOTE = {
  rows: [
    ["Jasmine Tea", "pcs", 6, "4.10", "24.60"],
    ["Ground Coffee", "pcs", 12, "5.20", "62.40"],
  ],
  total: "87.00",
};
// Longer than the server's recognition timeout.
const RECOGNITION_WAIT = { timeout: 25_000 };

async function getStock(store, product) {
  const levels = await store.pullRecords("stockLevels");
  return levels.find(({ id }) => id === product.variants[0].id).qty;
}

async function uploadNote(page, store, file) {
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Stock intake");
  await pressButton(page, "Photograph a note");
  await chooseFromGallery(page, file);
  await pressButton(page, "Read the note");
}

test("acceptance 9: a photographed delivery note increases stock once confirmed", async ({
  page,
  browser,
  store,
}) => {
  const tea = await store.createProduct({ ...TEA, stock: 4 });
  const coffee = await store.createProduct({ name: "Ground coffee", price: 890, stock: 3 });
  await uploadNote(page, store, await renderNotePhoto(browser, NOTE));
  await expect(getText(page, "6 pieces × $4.10")).toBeVisible(RECOGNITION_WAIT);

  await pressButton(page, /^Add to stock/);

  await expect(getButton(page, "Print 18 labels")).toBeVisible();
  await expect.poll(() => getStock(store, tea)).toBe(10);
  expect(await getStock(store, coffee)).toBe(15);
});

test("a note's size and colour choose the variant", async ({ page, browser, store }) => {
  const variants = ["M", "L"].map((size) => ({ id: randomUUID(), attrs: { size, color: "Navy" } }));
  const shirt = await store.createProduct({ name: "Linen shirt", price: 4900, variants, stock: 1 });
  const note = { rows: [["Linen shirt Navy M", "pcs", 4, "21.00", "84.00"]], total: "84.00" };
  await uploadNote(page, store, await renderNotePhoto(browser, note));

  await getButton(page, /^Add to stock/).click(RECOGNITION_WAIT);

  await expect.poll(() => getStock(store, shirt)).toBe(5);
});

test("a blurred photo asks for another one", async ({ page, browser, store }) => {
  await uploadNote(page, store, await renderNotePhoto(browser, { ...NOTE, blurPixels: 7 }));

  await expect(getText(page, /^The photo is too blurry/)).toBeVisible(RECOGNITION_WAIT);
});

test("a corrupt file is refused with the reason", async ({ page, store }) => {
  await uploadNote(page, store, {
    name: "note.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("text"),
  });

  await expect(getText(page, /^That file isn't a picture/)).toBeVisible();
});

test("acceptance 10: stock with no sale for 31 days is slow-moving", async ({ page, store }) => {
  const tea = await store.createProduct(TEA);
  const lines = [{ variantId: tea.variants[0].id, qty: 5 }];
  await store.applyOperation("stock.count", { lines }, subDays(new Date(), 31));
  await signIn(page, store.phone);

  await openDrawerEntry(page, "Stock alerts 1");
  await page.getByRole("radio", { name: "Slow-moving 1" }).click();

  await expect(getButton(page, /^Jasmine tea.*\$20\.00.*Idle 31 days/)).toBeVisible();
});

test("goods scanned in offline reach the server after a reconnect", async ({ page, store }) => {
  const tea = await store.createProduct({ ...TEA, stock: 4 });
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Stock intake");
  await page.context().setOffline(true);
  await pressButton(page, "Enter by hand");
  await expect(getText(page, "Scan what arrived")).toBeVisible();
  await scanCode(page, TEA.barcode);
  await scanCode(page, TEA.barcode);
  await pressButton(page, /^Add to stock/);
  await expect(getText(page, "Added to stock")).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => getStock(store, tea)).toBe(6);
});

test("receiving a purchase list stocks its items and empties it", async ({ page, store }) => {
  const tea = await store.createProduct({ ...TEA, stock: 4 });
  await store.api.intakes.savePurchaseItems([
    { id: tea.variants[0].id, supplierId: null, qty: 20 },
  ]);
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Stock intake");
  await pressButton(page, "Purchase lists");

  await pressButton(page, "Receive");
  await pressButton(page, /^Add to stock/);
  await pressButton(page, "Done");

  await expect(getText(page, "Nothing to order")).toBeVisible();
  expect(await getStock(store, tea)).toBe(24);
});
