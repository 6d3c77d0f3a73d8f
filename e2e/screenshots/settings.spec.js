import { DEMO_PHONES } from "../../dev/demoAccounts";
import { getButton, pressButton, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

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
});
