import { SAMPLE_BARCODES } from "../dev/demoAccounts";
import { getButton, pressButton, signIn } from "./support/actions";
import { buildCameraOptions } from "./support/barcodeVideo";
import { expect, test } from "./support/fixtures";

test.use(buildCameraOptions(SAMPLE_BARCODES.catalog));

test("acceptance 1: the camera sells a catalog barcode in an empty store", async ({
  page,
  store,
}) => {
  await signIn(page, store.phone);

  await pressButton(page, "Scan with the camera");

  await expect(getButton(page, "Pay $1.00")).toBeVisible();
});
