import { randomUUID } from "node:crypto";

import { DEMO_PHONES, PAYMENT_CODES } from "../dev/demoAccounts";
import {
  getButton,
  getText,
  openDrawerEntry,
  openTab,
  payInCash,
  pressButton,
  scanCode,
  signIn,
  waitUntilSynced,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { connectToStore } from "./support/storeClient";

const BARCODE = "TEA-1";

async function openLatestSale(page) {
  await openTab(page, "Sales");
  await getButton(page, /^\d\d-\d{6}/)
    .first()
    .click();
}

async function openCartWithMember(page, store, price) {
  await store.createProduct({ name: "Tea", price, barcode: BARCODE });
  const member = await store.applyOperation("member.save", {
    id: randomUUID(),
    name: "Mei Lin",
    phone: "+14155550110",
  });
  await signIn(page, store.phone);
  await scanCode(page, BARCODE);
  await pressButton(page, "Add member");
  await pressButton(page, /^Mei Lin/);
  return member;
}

test("acceptance 5: buy 2 get 1 prices three units of 10.00 at 20.00", async ({ page, store }) => {
  await store.createProduct({ name: "Tea", price: 1000, barcode: BARCODE });
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Promotions");
  await pressButton(page, "New promotion");
  await pressButton(page, /^Kind of offer/);
  await page.getByRole("radio", { name: /^Buy some/ }).click();
  await pressButton(page, "Choose products");
  await page.getByRole("checkbox", { name: /^Tea/ }).click();
  for (const name of ["Done", "Publish"]) await pressButton(page, name);
  await expect(getButton(page, /^Buy 2 get 1/)).toBeVisible();
  await pressButton(page, "Back");
  await waitUntilSynced(page);

  for (let count = 0; count < 3; count += 1) await scanCode(page, BARCODE);

  await expect(getButton(page, "Pay $20.00")).toBeVisible();
});

test("acceptance 6: 57.40 earns 57 points, and a full refund takes them back", async ({
  page,
  store,
}) => {
  await openCartWithMember(page, store, 5740);
  await payInCash(page);
  await waitUntilSynced(page);
  expect(await store.pullRecords("members")).toMatchObject([{ points: 57 }]);
  await pressButton(page, "New sale");

  await openLatestSale(page);
  for (const name of ["Refund or exchange", "Everything", "Refund $57.40", "Done"])
    await pressButton(page, name);

  await expect(getButton(page, "Mei Lin 0 points")).toBeVisible();
});

test("acceptance 7: only the owner voids a refund, which restores stock and status", async ({
  page,
  secondPage,
}) => {
  const store = await connectToStore(DEMO_PHONES.owner);
  const barcode = `T-${Date.now()}`;
  const { variants } = await store.createProduct({ name: "Tea", price: 1000, barcode, stock: 10 });
  const readStock = async () =>
    (await store.pullRecords("stockLevels")).find(({ id }) => id === variants[0].id).qty;
  await signIn(page, DEMO_PHONES.cashier);
  for (let count = 0; count < 3; count += 1) await scanCode(page, barcode);
  await payInCash(page);
  await pressButton(page, "New sale");
  await openLatestSale(page);
  for (const name of ["Refund or exchange", "One more: Tea", "Refund $10.00"])
    await pressButton(page, name);
  await expect(getButton(page, "Done")).toBeVisible();
  await expect(getButton(page, "Void refund")).toHaveCount(0);
  expect(await readStock()).toBe(8);

  await signIn(secondPage, DEMO_PHONES.owner);
  await openLatestSale(secondPage);
  for (const name of [/^Refunded/, "Void refund", "Void and collect"])
    await pressButton(secondPage, name);

  await expect(getText(secondPage, "Refund voided")).toBeVisible();
  expect(await readStock()).toBe(7);
  expect(await store.api.sales.listSales({ search: barcode })).toMatchObject([
    { status: "completed" },
  ]);
});

test("a declined code keeps the balance already taken, and a lost reply charges once", async ({
  page,
  store,
}) => {
  const member = await openCartWithMember(page, store, 3000);
  await store.applyOperation("topUp.create", {
    id: randomUUID(),
    memberId: member.id,
    amount: 1000,
    method: "cash",
  });
  await pressButton(page, /^Pay /);
  await page.getByRole("radio", { name: "Balance" }).click();
  await pressButton(page, "Take $10.00");

  await page.getByRole("radio", { name: "Scan code" }).click();
  await scanCode(page, PAYMENT_CODES.declined);
  await expect(page.getByRole("alert")).toHaveText(/didn't go through/);
  await scanCode(page, PAYMENT_CODES.replyLost);

  await expect(getButton(page, "New sale")).toBeVisible();
  expect(await store.pullRecords("sales")).toMatchObject([
    {
      payments: [
        { method: "balance", amount: 1000 },
        { method: "code", amount: 2000 },
      ],
    },
  ]);
});

test("an exchange with added tax and cash rounding takes only the difference", async ({
  page,
  store,
}) => {
  await store.applyOperation("store.update", { isTaxIncluded: false, cashRoundingIncrement: 5 });
  await store.createProduct({ name: "Tea", price: 999, taxRate: 0.07, barcode: BARCODE });
  await signIn(page, store.phone);
  await scanCode(page, BARCODE);
  await payInCash(page);
  await pressButton(page, "New sale");
  await openLatestSale(page);

  for (const name of ["Refund or exchange", "Everything", "Exchange"])
    await pressButton(page, name);
  await expect(getText(page, /^Exchange for sale/)).toBeVisible();
  for (let count = 0; count < 2; count += 1) await scanCode(page, BARCODE);
  await payInCash(page);

  const [{ cashTotals }] = await store.pullRecords("shifts");
  expect(cashTotals.sale + cashTotals.refund).toBe(2140);
});

test("the whole keypad shows at 360 × 640 with a member's points and the offline banner", async ({
  page,
  store,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openCartWithMember(page, store, 5740);
  await payInCash(page);
  await scanCode(page, BARCODE);
  for (const name of ["Add member", /^Mei Lin/]) await pressButton(page, name);
  await page.context().setOffline(true);

  await pressButton(page, /^Pay /);

  await expect(page.getByRole("switch", { name: "Points need internet" })).toBeInViewport();
  await expect(getButton(page, "00")).toBeInViewport({ ratio: 1 });
});
