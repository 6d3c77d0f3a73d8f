import {
  enterPin,
  enterSignInCode,
  getButton,
  getField,
  getText,
  openDrawerEntry,
  payInCash,
  pressButton,
  scanCode,
  signIn,
  waitUntilSynced,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createStore, generatePhone, readSignInCode } from "./support/storeClient";

test("an invited cashier signs in on the owner's device and sells under their own name", async ({
  page,
  store,
}) => {
  const phone = generatePhone();
  await store.api.staff.inviteStaffMember({ name: "Sam", phone, role: "cashier" });
  await store.createProduct({ name: "Tea", price: 250, barcode: "TEA-1" });
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Switch staff");
  await pressButton(page, /^Sign in by phone/);
  await enterPin(page, "2468", "2468");
  await getField(page, "Phone number").fill(phone);
  await pressButton(page, "Send code");
  await getField(page, "Six-digit code").fill(await readSignInCode(phone));
  await pressButton(page, "Sign in");
  await enterPin(page, "1357", "1357");
  await expect(getButton(page, "Menu")).toBeVisible();

  await scanCode(page, "TEA-1");
  await payInCash(page);
  await waitUntilSynced(page);

  const cashier = (await store.pullRecords("staffMembers")).find(({ name }) => name === "Sam");
  expect(await store.pullRecords("sales")).toMatchObject([{ cashierId: cashier.id }]);
});

test("a PIN can be typed on a computer's keyboard", async ({ page, store }) => {
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Switch staff");
  await pressButton(page, /^Sign in by phone/);
  await page.getByRole("img", { name: "0 of 4 digits entered" }).waitFor();

  await page.keyboard.type("246");

  await expect(page.getByRole("img", { name: "3 of 4 digits entered" })).toBeVisible();
});

test("a phone that has its own store accepts an invitation at sign-in", async ({ page, store }) => {
  const { phone } = await createStore({ name: "Own Shop" });
  await store.api.staff.inviteStaffMember({ name: "Sam", phone, role: "clerk" });

  await enterSignInCode(page, phone);
  await pressButton(page, /^Corner Shop/);

  await expect(page.getByRole("heading", { name: "Products" })).toBeVisible();
});

test("a remote sign-out ends the session without a touch", async ({ page, store }) => {
  await signIn(page, store.phone);
  const { registers } = await store.api.staff.getTeam();

  await store.api.staff.signOutRegister(registers.at(-1).id);

  await expect(getText(page, /You've been signed out/)).toBeVisible();
});

test("an owner exports all data with a new code", async ({ page, store }) => {
  await signIn(page, store.phone);
  await page.goto("store-data");
  await pressButton(page, "Export everything");
  await getField(page, "Six-digit code").fill(await readSignInCode(store.phone));

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export"),
  ]);

  expect(download.suggestedFilename()).toMatch(/^awning-.*\.zip$/);
});

test("an owner deletes the store with a new code", async ({ page, store }) => {
  await signIn(page, store.phone);
  await page.goto("store-data");
  for (const name of ["Delete account and shop", "Send code"]) await pressButton(page, name);
  await getField(page, "Six-digit code").fill(await readSignInCode(store.phone));

  await pressButton(page, "Delete for good");

  await expect(getText(page, "Sign in or start a shop")).toBeVisible();
  await expect(store.pullRecords("stores")).rejects.toMatchObject({ status: 401 });
});
