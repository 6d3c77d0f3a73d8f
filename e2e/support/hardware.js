import { expect } from "@playwright/test";

import { getButton, openDrawerEntry, pressButton } from "./actions";

export async function openHardwareSettings(page) {
  await openDrawerEntry(page, "Settings");
  await pressButton(page, "Printers and scale");
}

export async function leaveHardwareSettings(page) {
  await pressButton(page, "Back");
  await pressButton(page, "Back");
}

/** From the hardware settings, connects the fake device `name` in the row `rowTitle`. */
export async function connectBluetoothDevice(page, rowTitle, name) {
  await pressButton(page, new RegExp(`^${rowTitle}`));
  await pressButton(page, "Search for devices");
  await pressButton(page, new RegExp(`^${name}`));
  await expect(getButton(page, "Forget this device")).toBeVisible();
  await pressButton(page, "Back");
}

export function setPeripherals(page, state) {
  return page.evaluate(
    (values) => globalThis.awningDev.services.peripherals.state.setState(values),
    state,
  );
}

export function waitForPrintouts(page, count) {
  return page.waitForFunction(
    (length) => globalThis.awningDev.services.peripherals.state.getState().printouts[length - 1],
    count,
  );
}
