import {
  getButton,
  getField,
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

const BARCODE = "ITEM-1";

async function sellItem(page) {
  await scanCode(page, BARCODE);
  await payInCash(page);
  await pressButton(page, "New sale");
}

async function openReportsAfterSale(page, store) {
  await store.createProduct({ name: "Piano", price: 2_000_000, cost: 1_200_000, barcode: BARCODE });
  await signIn(page, store.phone);
  await sellItem(page);
  await waitUntilSynced(page);
  await openTab(page, "Reports");
  await expect(getText(page, "$20,000.00")).toBeVisible();
}

test("acceptance 12: fixed cost 10,000 and gross profit 8,000 give 80%", async ({
  page,
  store,
}) => {
  await openReportsAfterSale(page, store);

  await pressButton(page, "Enter fixed costs");
  await page.getByRole("textbox", { name: /fixed cost/i }).fill("10000");
  await pressButton(page, "Save");

  await expect(getButton(page, /^Break-even this month/)).toContainText("80%");
});

test("an expense comes off net profit", async ({ page, store }) => {
  await openReportsAfterSale(page, store);
  await pressButton(page, /^Expenses/);

  await pressButton(page, "Add expense");
  await getField(page, "Amount").fill("150");
  await pressButton(page, /^Category/);
  await page.getByRole("radio", { name: "Repairs" }).click();
  await pressButton(page, "Save");
  await getButton(page, /^Repairs/).waitFor();
  await pressButton(page, "Back");

  await expect(getButton(page, /^Net profit/)).toContainText("$7,850.00");
});

test("a report downloads as an xlsx file", async ({ page, store }) => {
  await openReportsAfterSale(page, store);
  await pressButton(page, /See all$/);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export to Excel"),
  ]);

  expect(download.suggestedFilename()).toMatch(/^product-report-.+\.xlsx$/);
});

test("a whole shift runs offline and reaches the server unchanged", async ({ page, store }) => {
  await store.createProduct({ name: "Coat", price: 74_900, barcode: BARCODE });
  await signIn(page, store.phone);
  await page.context().setOffline(true);

  await openDrawerEntry(page, "Shift");
  await pressButton(page, "Open shift");
  await getField(page, "Opening float").fill("500");
  await pressButton(page, "Open shift");
  await pressButton(page, "Back");
  await sellItem(page);
  await openDrawerEntry(page, "Shift");
  await pressButton(page, "Cash out");
  await getField(page, "Amount").fill("49");
  await pressButton(page, "Save");
  await pressButton(page, "Close shift");
  await getField(page, "Counted cash").fill("1195");
  await pressButton(page, "Close shift");
  await expect(getText(page, "Shift closed · $5.00 short")).toBeVisible();
  await pressButton(page, "Done");
  await page.context().setOffline(false);
  await waitUntilSynced(page);

  expect(await store.api.shifts.listShifts(0)).toMatchObject([
    {
      openingFloat: 50_000,
      cashTotals: { sale: 74_900, paid_out: -4900 },
      countedCash: 119_500,
      salesSummary: { saleCount: 1, refundCount: 0, tenderTotals: { cash: 74_900 } },
    },
  ]);
});
