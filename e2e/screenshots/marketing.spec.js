import { DEMO_PHONES } from "../../dev/demoAccounts";
import { getButton, getText, openDrawerEntry, pressButton, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

const GENERATED_URL = /\/(posters|poster-scenes\?.*|promotion-plans\?.*)$/;

/**
 * A change of language generates again, which takes longer than `captureScreen` waits. So each
 * request is answered in both languages at once, and repeated from memory.
 */
function prefetchLanguages(page) {
  const responses = new Map();
  return page.route(GENERATED_URL, async (route) => {
    const request = [route.request().url(), route.request().postData() ?? ""];
    for (const language of ["en", "zh"]) {
      const [url, postData] = request.map((text) =>
        text.replace(/(language\W+)\w+/, `$1${language}`),
      );
      if (responses.has(url + postData)) continue;
      responses.set(url + postData, await route.fetch({ url, postData: postData || undefined }));
    }
    await route.fulfill({ response: responses.get(request.join("")) });
  });
}

test("poster studio", async ({ page }) => {
  await prefetchLanguages(page);
  await signIn(page, DEMO_PHONES.owner);
  await openDrawerEntry(page, "Poster studio");
  await page.locator('img[src^="data:image/jpeg"]').first().waitFor();
  await captureScreen(page, "marketing/gallery");
  await pressButton(page, /^Campaign/);
  await getButton(page, "Copy text").waitFor();
  await captureScreen(page, "marketing/poster");
  await getButton(page, "Copy text").scrollIntoViewIfNeeded();
  await captureScreen(page, "marketing/poster-fields", { isPhoneOnly: true });
  await pressButton(page, /^Headline/);
  await captureScreen(page, "marketing/headline", { isPhoneOnly: true });
  await pressButton(page, "Close");
  await pressButton(page, "Save");
  await getButton(page, "Saved").waitFor();
  await pressButton(page, "Back");
  await page.getByRole("radio", { name: "Saved" }).click();
  await captureScreen(page, "marketing/saved");
  await pressButton(page, /, \d{4}$/);
  await captureScreen(page, "marketing/saved-poster");
  await pressButton(page, "Delete");
  await captureScreen(page, "marketing/delete");
});

test("a poster with text that its fonts lack", async ({ page, store }) => {
  const name = "Monthong durian ทุเรียนหมอนทอง, ripened on the tree and opened while you wait";
  await store.createProduct({ name, price: 2400 });
  await prefetchLanguages(page);
  await signIn(page, store.phone);
  await page.goto("poster?scene=product_intro");
  await getButton(page, "Copy text").waitFor();
  await captureScreen(page, "marketing/missing-characters");
  await pressButton(page, /^Product,/);
  await captureScreen(page, "marketing/products", { isPhoneOnly: true });
});

test("poster studio without posters", async ({ page, store }) => {
  await page.route(GENERATED_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Poster studio");
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "marketing/gallery-error");
  await page.getByRole("radio", { name: "Saved" }).click();
  await captureScreen(page, "marketing/saved-empty");
});

test("poster states", async ({ page, store }) => {
  await signIn(page, store.phone);
  await page.route(/\/posters$/, () => {});
  await page.goto("poster?scene=holiday");
  await getText(page, "Designing your poster…").waitFor();
  await captureScreen(page, "marketing/generating");
  await getButton(page, "Retry").waitFor({ timeout: 30_000 });
  await page.screenshot({ path: "screenshots/marketing/timeout.phone.png" });
  await page.context().setOffline(true);
  await captureScreen(page, "marketing/offline");
});

test("planner", async ({ page }) => {
  await prefetchLanguages(page);
  await signIn(page, DEMO_PHONES.owner);
  await page.goto("planner");
  await getButton(page, "Accept plan").first().waitFor();
  await captureScreen(page, "marketing/planner");
});

test("planner in a new store", async ({ page, store }) => {
  await signIn(page, store.phone);
  await page.goto("planner");
  await getButton(page, "Open products").waitFor();
  await captureScreen(page, "marketing/planner-empty");
  await store.createProduct({ name: "Jasmine tea", price: 600, cost: 250 });
  await prefetchLanguages(page);
  await page.reload();
  await pressButton(page, "Accept plan");
  await getButton(page, "Review and publish").scrollIntoViewIfNeeded();
  await captureScreen(page, "marketing/planner-accepted");
});
