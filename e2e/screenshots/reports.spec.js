import { DEMO_PHONES } from "../../dev/demoAccounts";
import {
  getButton,
  getField,
  openDrawerEntry,
  openTab,
  pressButton,
  signIn,
} from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

const REPORT_URL = "**/reports/*";
const REPORT_NAMES = [
  "profit",
  "forecast",
  "time",
  "product",
  "tender",
  "promotion",
  "category",
  "tax",
  "stock",
  "cashier",
  "member",
  "staff",
];

test("reports overview", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openTab(page, "Reports");
  await getButton(page, /See all$/).waitFor();
  await captureScreen(page, "reports/overview");
  await page.getByRole("radio", { name: "Custom" }).click();
  await page.getByLabel("Last day").fill("2020-01-01");
  await pressButton(page, "Show these dates");
  await captureScreen(page, "reports/range-invalid");
  await page.getByRole("radio", { name: "Last month" }).click();
  await getButton(page, /See all$/).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "reports/offline");
  await page.context().setOffline(false);
  await getButton(page, /^Tax/).scrollIntoViewIfNeeded();
  await captureScreen(page, "reports/menu");

  await pressButton(page, /^Expenses/);
  await pressButton(page, "Add expense");
  await pressButton(page, "Save");
  await captureScreen(page, "reports/expense-invalid");
  await pressButton(page, "Close");
  await captureScreen(page, "reports/expenses");
  await pressButton(page, "Back");

  await pressButton(page, /^Product check/);
  await getField(page, "Cost each").fill("2.10");
  await getField(page, "Selling price").fill("4.50");
  await getField(page, "Units a month").fill("60");
  await getField(page, "Order size").fill("96");
  await captureScreen(page, "reports/feasibility");
  await pressButton(page, "Check product");
  await captureScreen(page, "reports/verdict");

  for (const name of REPORT_NAMES) {
    await page.goto(`report?name=${name}&preset=lastMonth`);
    await getButton(page, "Export to Excel").waitFor();
    await captureScreen(page, `reports/${name}`);
  }
});

test("shift", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openDrawerEntry(page, "Shift");
  await captureScreen(page, "shifts/none");
  await pressButton(page, "Open shift");
  await getField(page, "Opening float").fill("220");
  await pressButton(page, "Open shift");
  await pressButton(page, "Cash out");
  await getField(page, "Amount").fill("20");
  await getField(page, "Reason").fill("Window cleaner");
  await captureScreen(page, "shifts/cash-out");
  await pressButton(page, "Save");
  await captureScreen(page, "shifts/current");
  await pressButton(page, "Close shift");
  await getField(page, "Counted cash").fill("195");
  await captureScreen(page, "shifts/close");
  await pressButton(page, "Close shift");
  await captureScreen(page, "shifts/report");
  await pressButton(page, "Done");
  await page.getByRole("radio", { name: "History" }).click();
  await captureScreen(page, "shifts/history");
});

test("empty reports", async ({ page, store }) => {
  await signIn(page, store.phone);
  await openTab(page, "Reports");
  await captureScreen(page, "reports/empty");
  await pressButton(page, /^Break-even/);
  await captureScreen(page, "reports/empty-forecast");
  await pressButton(page, "Back");
  await pressButton(page, /^Waste/);
  await captureScreen(page, "reports/empty-ranking");
});

test("waste", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await page.goto("report?name=waste&preset=quarter");
  await getButton(page, "Export to Excel").waitFor();
  await captureScreen(page, "reports/waste");
});

test("reports that load slowly and then fail", async ({ page, store }) => {
  await page.route(REPORT_URL, () => {});
  await signIn(page, store.phone);
  await openTab(page, "Reports");
  await captureScreen(page, "reports/loading");
  await page.route(REPORT_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await page.getByRole("radio", { name: "Today" }).click();
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "reports/error");
});

test("deleting a large expense with a long note", async ({ page, store }) => {
  await signIn(page, store.phone);
  await page.goto("report?name=expense");
  await pressButton(page, "Add expense");
  await getField(page, "Amount").fill("12345678.90");
  await pressButton(page, /^Category/);
  await page.getByRole("radio", { name: "Repairs" }).click();
  await getField(page, "Note").fill("New compressor for the walk-in cold room, fitted on a Sunday");
  await pressButton(page, "Save");
  await getButton(page, /^New compressor/).waitFor();
  await captureScreen(page, "reports/expense-long");
  await pressButton(page, /^New compressor/);
  await pressButton(page, "Delete expense");
  await captureScreen(page, "reports/expense-delete");
});
