import { expect } from "@playwright/test";

import { readSignInCode } from "./storeClient";

const MAX_ANIMATION_MS = 450;

// Hidden tabs and the screens below the current one stay mounted, so these locators skip them.

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: typeof name === "string" });
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getText(page, text) {
  const isExposed = page.locator(':not([aria-hidden="true"] *):visible');
  return page
    .getByText(text, { exact: typeof text === "string" })
    .and(isExposed)
    .first();
}

/** Presses the frontmost button named `name`: a sheet's comes after the screen's. */
export function pressButton(page, name) {
  return getButton(page, name).last().click();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function openDrawerEntry(page, name) {
  await pressButton(page, "Menu");
  await pressButton(page, new RegExp(`^${name}`));
}

export async function enterSignInCode(page, phone) {
  await page.goto("/");
  await getField(page, "Phone number").fill(phone);
  await pressButton(page, "Send code");
  await getField(page, "Six-digit code").fill(await readSignInCode(phone));
}

export async function signIn(page, phone) {
  await enterSignInCode(page, phone);
  await expect(getButton(page, "Menu")).toBeVisible();
}

/** Types `code` as a keyboard scanner does, with no field focused. */
export function scanCode(page, code) {
  return page.evaluate(
    (keys) => {
      for (const key of keys)
        document.body.dispatchEvent(new KeyboardEvent("keydown", { key, bubbles: true }));
    },
    [...code, "Enter"],
  );
}

export async function payInCash(page) {
  await pressButton(page, /^Pay /);
  await pressButton(page, "Complete sale");
  await expect(getButton(page, "New sale")).toBeVisible();
}

/** The app's animations run in JavaScript and signal no end. */
export function waitForAnimations(page) {
  return page.waitForTimeout(MAX_ANIMATION_MS);
}

export function waitUntilSynced(page) {
  return expect(getButton(page, "Synced")).toBeVisible();
}

export async function enterPin(page, ...pins) {
  for (const pin of pins) {
    await expect(page.getByRole("img", { name: "0 of 4 digits entered" })).toBeVisible();
    for (const digit of pin) await pressButton(page, digit);
  }
}
