import { AxeBuilder } from "@axe-core/playwright";

import { DEMO_PHONES, SAMPLE_BARCODES } from "../dev/demoAccounts";
import { getButton, scanCode, signIn } from "./support/actions";
import { expect, test } from "./support/fixtures";

const PATHS = [
  ...["checkout", "payment", "sales", "products", "product-edit", "members", "reports"],
  ...["promotions", "promotion-edit", "poster-studio", "intakes", "stock-alerts", "stock-records"],
  ...["shift", "settings", "staff", "hardware", "labels", "import", "help", "sync"],
];

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21aa", "wcag22aa"])
    .exclude('[aria-label="Device panel"]')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test("the main screens have no WCAG AA violation in either theme", async ({ page }) => {
  test.setTimeout(400_000);
  await signIn(page, DEMO_PHONES.owner);
  await scanCode(page, SAMPLE_BARCODES.product);
  await expect(getButton(page, "Pay $1.00")).toBeVisible();

  for (const path of PATHS) {
    await page.goto(path);
    await page.getByRole("heading").first().waitFor();
    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await listViolations(page), `${path} in ${colorScheme}`).toEqual([]);
    }
  }
});
