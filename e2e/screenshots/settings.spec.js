import { randomUUID } from "node:crypto";

import { DEMO_PHONES, SAMPLE_BARCODES } from "../../dev/demoAccounts";
import { getButton, pressButton, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { readSignInCode } from "../support/storeClient";

// Deep link -> the button that opens the screen's sheet, if it has one.
const SCREENS = {
  settings: null,
  "store-details": null,
  "store-finances": null,
  staff: "Invite staff",
  "switch-staff": "Set or change my PIN",
  "store-data": "Export everything",
};

test("settings and staff", async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  for (const [path, buttonName] of Object.entries(SCREENS)) {
    await page.goto(path);
    await getButton(page, "Back").waitFor();
    await captureScreen(page, `settings/${path}`);
    if (!buttonName) continue;
    await pressButton(page, buttonName);
    await captureScreen(page, `settings/${path}-sheet`);
  }
  // The export sheet sends a code. Left unread, it would be taken for the next sign-in's.
  await readSignInCode(DEMO_PHONES.owner);
});

test("sync, and the owner's screens while offline", async ({ page, store }) => {
  await signIn(page, store.phone);
  await pressButton(page, "Synced");
  await captureScreen(page, "sync/clear");
  const barcode = SAMPLE_BARCODES.unknown;
  const unitConversions = [{ id: randomUUID(), secondaryUnit: "box", factor: 6, barcode }];
  await store.createProduct({ name: "Green tea", price: 250, barcode });
  await store.createProduct({ name: "Black tea", price: 250, unitConversions });
  await getButton(page, "Mark as dealt with").waitFor();
  await captureScreen(page, "sync/needs-attention");

  await page.goto("store-data");
  await pressButton(page, "Delete account and shop");
  await captureScreen(page, "settings/delete-store");
  await page.goto("staff");
  await getButton(page, /^Owner/).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "settings/staff-offline");
});
