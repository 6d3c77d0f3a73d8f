import { enterSignInCode, getField, getText, pressButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createStore, generatePhone, readSignInCode } from "../support/storeClient";

test("sign-in and store creation", async ({ page }) => {
  const phone = generatePhone();
  await page.goto("/");
  await getField(page, "Phone number").fill(phone.slice(2));
  await captureScreen(page, "auth/sign-in");

  await page.context().setOffline(true);
  await pressButton(page, "Send code");
  await captureScreen(page, "auth/unreachable");
  await page.context().setOffline(false);

  await pressButton(page, "Send code");
  const code = await readSignInCode(phone);
  await getField(page, "Six-digit code").fill(code === "123456" ? "654321" : "123456");
  await expect(getText(page, /wrong or has expired/)).toBeVisible();
  await captureScreen(page, "auth/wrong-code");

  await page.route("**/sync*", (route) => route.abort());
  await getField(page, "Six-digit code").fill(code);
  await captureScreen(page, "auth/download-error");
  await page.unrouteAll();
  await page.reload();

  await pressButton(page, "Create store");
  await captureScreen(page, "auth/create-store-invalid");
  await pressButton(page, "What do you sell?");
  await captureScreen(page, "auth/niches");
});

test("a phone with a store and an invitation", async ({ page, store }) => {
  const { phone } = await createStore({
    name: "Lakeside Mini-Market and Off-Licence, Station Road",
  });
  await store.api.staff.inviteStaffMember({ name: "Sam", phone, role: "cashier" });
  await enterSignInCode(page, phone);
  await expect(getText(page, "Which shop?")).toBeVisible();
  await captureScreen(page, "auth/store-choices");
});
