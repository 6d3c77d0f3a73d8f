import { DEMO_PHONES, SAMPLE_BARCODES } from "../../dev/demoAccounts";
import { getField, getText, payInCash, pressButton, scanCode, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import {
  connectBluetoothDevice,
  leaveHardwareSettings,
  openHardwareSettings,
  setPeripherals,
} from "../support/hardware";

test.beforeEach(async ({ page }) => {
  await signIn(page, DEMO_PHONES.owner);
  await openHardwareSettings(page);
});

test("setting up the printers and printing labels", async ({ page }) => {
  await scanCode(page, SAMPLE_BARCODES.product);
  await captureScreen(page, "hardware/overview");
  await pressButton(page, /^Receipt printer/);
  await captureScreen(page, "hardware/search");
  await setPeripherals(page, { bluetoothState: "Unauthorized" });
  await pressButton(page, "Search for devices");
  await captureScreen(page, "hardware/search-denied");
  await page.getByRole("radio", { name: "Network" }).click();
  await pressButton(page, "Connect");
  await captureScreen(page, "hardware/network-invalid");
  await getField(page, "IP address").fill("192.0.2.9");
  await pressButton(page, "Connect");
  await captureScreen(page, "hardware/network-unreachable");
  await setPeripherals(page, { bluetoothState: "PoweredOn" });
  await page.getByRole("radio", { name: "Bluetooth" }).click();
  await pressButton(page, "Search for devices");
  await captureScreen(page, "hardware/search-results");
  await pressButton(page, /^Counter printer/);
  await captureScreen(page, "hardware/receipt-printer");
  await pressButton(page, "Forget this device");
  await captureScreen(page, "hardware/forget");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");

  await connectBluetoothDevice(page, "Label printer", "Shelf label printer");
  await pressButton(page, /^Label printer/);
  await captureScreen(page, "hardware/label-printer");
  await pressButton(page, "Back");
  await pressButton(page, /^Price labels/);
  await captureScreen(page, "hardware/labels-empty");
  await scanCode(page, SAMPLE_BARCODES.product);
  await page.getByRole("searchbox").fill("Zeppelin");
  await captureScreen(page, "hardware/labels-no-match");
  await page.getByRole("searchbox").fill("T-shirt");
  await pressButton(page, /^One more: .*T-shirt/);
  await pressButton(page, "Clear search");
  await captureScreen(page, "hardware/labels");
  await page.getByRole("radio", { name: "A4 sheet" }).click();
  await pressButton(page, /T-shirt.*\$/);
  await captureScreen(page, "hardware/labels-copies");
});

test("weighing and printing a sale", async ({ page }) => {
  await connectBluetoothDevice(page, "Receipt printer", "Counter printer");
  await connectBluetoothDevice(page, "Scale", "Counter scale");
  await pressButton(page, /^Scale/);
  await captureScreen(page, "hardware/scale");
  await pressButton(page, "Back");
  await leaveHardwareSettings(page);

  await page.getByRole("searchbox").fill("Cherries");
  await page.keyboard.press("Enter");
  await captureScreen(page, "hardware/weigh");
  await setPeripherals(page, { unpluggedKinds: ["scale"] });
  await getField(page, "Weight").fill("0.750");
  await captureScreen(page, "hardware/weigh-disconnected");
  await pressButton(page, /^Add to cart/);
  await payInCash(page);
  await getText(page, "Printed").waitFor();
  await captureScreen(page, "hardware/sale-printed");
  await setPeripherals(page, { unpluggedKinds: ["scale", "receipt"] });
  await pressButton(page, "Print again");
  await captureScreen(page, "hardware/sale-waiting");
  await pressButton(page, /^Receipt/);
  await captureScreen(page, "hardware/sale-receipt");
  await pressButton(page, "Back");
  await pressButton(page, "New sale");
  await openHardwareSettings(page);
  await captureScreen(page, "hardware/waiting-jobs");
  await pressButton(page, /^Discard Sale/);
  await captureScreen(page, "hardware/discard-job");
  await pressButton(page, "Cancel");
  await pressButton(page, "Device panel");
  await page.getByLabel("Printed receipt").scrollIntoViewIfNeeded();
  await captureScreen(page, "hardware/device-panel");
});
