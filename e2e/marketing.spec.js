import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { subDays } from "date-fns";

import {
  getButton,
  getField,
  getText,
  openDrawerEntry,
  pressButton,
  scanCode,
  signIn,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

async function openDailyCard(page, store) {
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Poster studio");
  await pressButton(page, /^Daily card/);
  await expect(getButton(page, "Copy text")).toBeVisible();
}

test("acceptance planner: a published plan sets the price at Checkout", async ({ page, store }) => {
  const candle = { name: "Candle", barcode: "CANDLE-1", price: 1000, cost: 400 };
  const { variants } = await store.createProduct(candle);
  const lines = [{ variantId: variants[0].id, qty: 20 }];
  await store.applyOperation("stock.count", { lines }, subDays(new Date(), 40));
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Promotions");

  await pressButton(page, "AI plan");
  await expect(getText(page, "Clear slow stock")).toBeVisible();
  await pressButton(page, "Accept plan");
  await expect
    .poll(() => store.pullRecords("promotions"))
    .toMatchObject([{ status: "draft", aiGenerated: true }]);
  await pressButton(page, "Review and publish");
  await pressButton(page, "Publish");
  await expect(getButton(page, "Open poster")).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await expect(getButton(page, "Menu")).toBeVisible();
  await scanCode(page, candle.barcode);

  await expect(getButton(page, "Pay $7.00")).toBeVisible();
});

test("publishing a draft that has passed scrolls to its dates", async ({ page, store }) => {
  const product = await store.createProduct({ name: "Candle", price: 1000 });
  const { id } = await store.applyOperation("promotion.save", {
    id: randomUUID(),
    type: "timed_discount",
    params: { discountPct: 20 },
    productIds: [product.id],
    startsAt: subDays(new Date(), 9),
    endsAt: subDays(new Date(), 2),
  });
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, store.phone);
  await page.goto(`promotion-edit?promotionId=${id}`);

  await pressButton(page, "Publish");

  await expect(getText(page, "That has already passed.")).toBeInViewport();
});

test("keeps a saved poster with its edited headline", async ({ page, store }) => {
  await openDailyCard(page, store);

  await pressButton(page, /^Headline/);
  await getField(page, "Headline").fill("Open until nine");
  await pressButton(page, "Update poster");
  await expect(page.getByRole("img", { name: "Poster: Open until nine" })).toBeVisible();
  await pressButton(page, "Save");
  await expect(getButton(page, "Saved")).toBeVisible();
  await pressButton(page, "Back");
  await page.getByRole("radio", { name: "Saved" }).click();

  await expect(getButton(page, /^Open until nine/)).toBeVisible();
});

test("shares a poster as a JPEG file", async ({ page, store }) => {
  await openDailyCard(page, store);

  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Share")]);

  const content = await readFile(await download.path());
  expect(content.toString("latin1", 6, 10)).toBe("JFIF");
});
