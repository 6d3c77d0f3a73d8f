import { readdirSync, readFileSync } from "node:fs";

import { getRoutePath } from "../src/navigation/routePaths";
import { getText, signIn } from "./support/actions";
import { expect, test } from "./support/fixtures";

const BUNDLE_DIRECTORY = "src/i18n/en";

/** Every route has a title in a translation bundle. */
function listRoutePaths() {
  return readdirSync(BUNDLE_DIRECTORY)
    .map((file) => JSON.parse(readFileSync(`${BUNDLE_DIRECTORY}/${file}`)))
    .flatMap((bundle) => Object.keys(bundle.routes ?? {}))
    .map(getRoutePath);
}

test("every screen opens from a link without parameters", async ({ page, store }) => {
  test.setTimeout(400_000);
  await signIn(page, store.phone);

  for (const path of listRoutePaths()) {
    await page.goto(path);
    await page.getByRole("heading").first().waitFor();
    expect.soft(await getText(page, "Something went wrong").count(), path).toBe(0);
  }
});
