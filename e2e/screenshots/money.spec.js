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

test("members", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openTab(page, "Members");
  await captureScreen(page, "members/list");
  await pressButton(page, "New member");
  await pressButton(page, "Save member");
  await captureScreen(page, "members/form-invalid");
  await pressButton(page, "Close");
  await page.getByRole("searchbox").fill("Nobody");
  await captureScreen(page, "members/no-match");
  await page.getByRole("searchbox").fill("0110");
  await pressButton(page, /^Mei Lin/);
  await captureScreen(page, "members/detail");
  await pressButton(page, "Top up");
  await page.getByRole("radio", { name: /^\$100/ }).click();
  await captureScreen(page, "members/top-up");
  await pressButton(page, /^Take payment/);
  await captureScreen(page, "members/top-up-done");
  await pressButton(page, "Done");
  await page.getByRole("radio", { name: "Balance" }).click();
  await captureScreen(page, "members/ledger");
  await pressButton(page, "Pay out the balance");
  await captureScreen(page, "members/pay-out");
  await pressButton(page, "Cancel");
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "Points" }).click();
  await captureScreen(page, "members/offline");
  await page.context().setOffline(false);
  for (const path of ["loyalty-settings", "payment-settings"]) {
    await page.goto(path);
    await getButton(page, "Save").waitFor();
    await captureScreen(page, `members/${path}`);
  }
});

test("promotions", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openDrawerEntry(page, "Promotions");
  await captureScreen(page, "promotions/list");
  await pressButton(page, /^Tea time/);
  await captureScreen(page, "promotions/actions");
  await pressButton(page, "Edit");
  await getField(page, "Percent off").fill("50");
  await captureScreen(page, "promotions/edit");
  await pressButton(page, "Choose products");
  await captureScreen(page, "promotions/products");
});

test("refunds", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openTab(page, "Sales");
  await getButton(page, /^\d\d-\d{6}.*Synced/)
    .nth(2)
    .click();
  await pressButton(page, "Refund or exchange");
  await pressButton(page, /^One more/);
  await captureScreen(page, "refunds/form");
  await pressButton(page, /^Refund \$/);
  await getButton(page, "Void refund").waitFor();
  await captureScreen(page, "refunds/detail");
  await pressButton(page, "Void refund");
  await captureScreen(page, "refunds/void");
});

test("empty members and promotions", async ({ page, store }) => {
  await signIn(page, store.phone);
  await openTab(page, "Members");
  await captureScreen(page, "members/empty");
  await pressButton(page, "Add the first member");
  await getField(page, "Name").fill("Maria Fernanda Gonzalez-Whitfield de la Cruz");
  await getField(page, "Phone number").fill("415 555 0123");
  await pressButton(page, "Save member");
  await captureScreen(page, "members/long-name");
  await pressButton(page, "Delete member");
  await captureScreen(page, "members/delete");
  await pressButton(page, "Delete for good");
  await openDrawerEntry(page, "Promotions");
  await captureScreen(page, "promotions/empty");
});
