import { getField, pressButton, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

const LONG_NAME = "Heritage vine-ripened beefsteak tomatoes from the hillside farm, loose";

test("an evening promotion", async ({ page, store }) => {
  const weighedFields = { weighed: true, mainUnit: "kg" };
  await store.createProduct({ name: LONG_NAME, price: 800, cost: 500, ...weighedFields });
  await store.createProduct({ name: "Avocado", price: 200, cost: 150 });
  await signIn(page, store.phone);
  await page.goto("promotions");
  await pressButton(page, "New promotion");
  await getField(page, "Percent off").fill("120");
  await pressButton(page, "Publish");
  await captureScreen(page, "promotions/invalid");

  await pressButton(page, /^Kind of offer/);
  await captureScreen(page, "promotions/types");
  await page.getByRole("radio", { name: /^Buy some/ }).click();
  for (const name of ["Choose products", "Select these", "Done"]) await pressButton(page, name);
  await page.getByLabel("From", { exact: true }).fill("18:00");
  await page.getByRole("switch", { name: "Same hours every day" }).click();
  await captureScreen(page, "promotions/warnings");

  await page.getByRole("radio", { name: "Tonight" }).click();
  await getField(page, "Name (optional)").fill(LONG_NAME);
  await pressButton(page, "Save draft");
  await page.getByRole("radio", { name: /^Ended/ }).click();
  await captureScreen(page, "promotions/no-match");

  await page.getByRole("radio", { name: "All" }).click();
  await pressButton(page, /^Heritage/);
  await captureScreen(page, "promotions/draft");
  await pressButton(page, "Delete");
  await captureScreen(page, "promotions/delete");
});
