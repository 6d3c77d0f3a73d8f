import { randomUUID } from "node:crypto";

import { DEMO_PHONES } from "../../dev/demoAccounts";
import {
  getButton,
  getField,
  getText,
  openDrawerEntry,
  pressButton,
  signIn,
} from "../support/actions";
import { API_URL } from "../support/addresses";
import { captureScreen } from "../support/captureScreen";
import { chooseFromGallery, renderNotePhoto } from "../support/deliveryNotes";
import { test } from "../support/fixtures";

const RECOGNITION_WAIT = { timeout: 25_000 };
const NOTE = {
  rows: [
    ["GRND COFFEE 250G", "bag", 9, "5.20", "31.20"],
    ["Rye crackers", "pack", 12, "1.10", "13.20"],
    ["Sparkling water", "box", 4, "7.20", "28.80"],
    ["Cherries", "kg", 10, "7.50", "75.00"],
    ["Greek yogurt", "pot", 24, "1.05", "25.20"],
  ],
  total: "173.40",
};

async function pickProduct(page, name) {
  await page.getByRole("searchbox", { name: "Search products" }).last().fill(name);
  await pressButton(page, new RegExp(`^${name}`));
}

test("photo intake", async ({ page, browser }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openDrawerEntry(page, "Stock intake");
  await captureScreen(page, "stock/intakes");
  await pressButton(page, "Photograph a note");
  await captureScreen(page, "stock/capture");
  await chooseFromGallery(page, await renderNotePhoto(browser, { ...NOTE, blurPixels: 7 }));
  await pressButton(page, "Read the note");
  await getText(page, "Couldn't read this note").waitFor(RECOGNITION_WAIT);
  await captureScreen(page, "stock/capture-failed");
  await pressButton(page, "Take a new photo");
  await chooseFromGallery(page, await renderNotePhoto(browser, NOTE));
  await captureScreen(page, "stock/capture-pages");
  await pressButton(page, "Read the note");
  await getButton(page, "Use 6").waitFor(RECOGNITION_WAIT);
  await captureScreen(page, "stock/review");
  await pressButton(page, /^Delivery note/);
  await captureScreen(page, "stock/review-photo");
  await pressButton(page, "Close");
  await pressButton(page, "Use 6");
  await pressButton(page, "Looks right");
  await pressButton(page, "Check 1 line");
  await captureScreen(page, "stock/review-match");
  await pressButton(page, "Create a product");
  await getField(page, "Selling price").fill("1.90");
  await captureScreen(page, "stock/review-create");
  await pressButton(page, "Save");
  await pressButton(page, /^Sparkling water/);
  await captureScreen(page, "stock/review-line");
  await pressButton(page, "Save");
  await pressButton(page, /^Add to stock/);
  await captureScreen(page, "stock/received");
  await pressButton(page, "Done");
  await pressButton(page, /^Meadow Lane Dairy/);
  await captureScreen(page, "stock/intake-detail");
});

test("manual intake, count and records", async ({ page }) => {
  await signIn(page, DEMO_PHONES.clerk);
  await openDrawerEntry(page, "Stock intake");
  await pressButton(page, "Suppliers");
  await captureScreen(page, "stock/suppliers");
  await pressButton(page, "Back");
  await pressButton(page, "Enter by hand");
  await captureScreen(page, "stock/entry-empty");
  await pressButton(page, "Search products");
  await pickProduct(page, "Cotton T-shirt");
  await getField(page, "M / Navy").fill("8");
  await captureScreen(page, "stock/entry-grid");
  await pressButton(page, "New size or colour");
  await pressButton(page, "Add to product");
  await captureScreen(page, "stock/entry-new-variant");
  await page.goto("/stock-records");
  await getButton(page, "Count stock").waitFor();
  await captureScreen(page, "stock/records");
  await pressButton(page, "Adjust stock");
  await pickProduct(page, "Greek yogurt");
  await captureScreen(page, "stock/records-adjust");
  await pressButton(page, "Close");
  await pressButton(page, "Count stock");
  for (const [name, qty] of [
    ["Jasmine tea", "12"],
    ["Oat drink", "90"],
  ]) {
    await pressButton(page, "Search products");
    await pickProduct(page, name);
    await getField(page, "Counted").fill(qty);
    await pressButton(page, "Save");
  }
  await captureScreen(page, "stock/count");
  await pressButton(page, "Review differences");
  await captureScreen(page, "stock/count-review");
});

test("alerts and purchase lists", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openDrawerEntry(page, "Stock alerts");
  await captureScreen(page, "stock/alerts-restock");
  await page.getByRole("radio", { name: /^Slow-moving/ }).click();
  await captureScreen(page, "stock/alerts-slow");
  await pressButton(page, "Alert settings");
  await captureScreen(page, "stock/alerts-settings");
  await pressButton(page, "Back");
  await page.getByRole("radio", { name: /^Restock/ }).click();
  await getButton(page, /Order \d/)
    .first()
    .click();
  await captureScreen(page, "stock/alerts-arithmetic");
  await pressButton(page, "Close");
  await pressButton(page, "Add all");
  await pressButton(page, "Purchase lists");
  await captureScreen(page, "stock/purchase-lists");
  await pressButton(page, "Share");
  await captureScreen(page, "stock/purchase-share");
});

test("a count of a style with a long name", async ({ page, store }) => {
  const variants = ["Charcoal heather", "Ecru"].flatMap((color) =>
    ["XS", "S", "M", "L", "XL"].map((size) => ({ id: randomUUID(), attrs: { size, color } })),
  );
  const name = "Merino wool roll-neck jumper with contrast elbow patches";
  await store.createProduct({ name, price: 8900, cost: 3550, variants, stock: 2 });
  await signIn(page, store.phone);
  await page.goto("/stock-count");
  await pressButton(page, "Search products");
  await pickProduct(page, "Merino");
  await getField(page, "S / Charcoal heather").fill("1");
  await captureScreen(page, "stock/count-grid");
  await pressButton(page, "Save");
  await pressButton(page, "Review differences");
  await captureScreen(page, "stock/count-skipped");
  await pressButton(page, "Close");
  await pressButton(page, "Discard count");
  await captureScreen(page, "stock/count-discard");
});

test("loading and error states", async ({ page, store }) => {
  await signIn(page, store.phone);
  const heldRoutes = [];
  await page.route(`${API_URL}/stock-moves*`, (route) => heldRoutes.push(route));
  await openDrawerEntry(page, "Stock records");
  await captureScreen(page, "stock/records-loading");
  await heldRoutes.at(-1).abort();
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "stock/records-error");
  await page.unrouteAll();
  await pressButton(page, "Retry");
  await getText(page, "No stock moves yet").waitFor();
  await captureScreen(page, "stock/records-empty");
});

test("empty and offline states", async ({ page, store }) => {
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Stock alerts");
  await captureScreen(page, "stock/empty-alerts");
  await pressButton(page, "Back");
  await openDrawerEntry(page, "Stock intake");
  await getText(page, "No deliveries yet").waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "stock/empty-intakes-offline");
});
