// The exported production entry, behind a web server that these tests stop and restart.
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { cpSync, readFileSync, renameSync, writeFileSync } from "node:fs";

import { getButton, getText, payInCash, scanCode, signIn } from "./support/actions";
import { API_URL, WEB_PORT } from "./support/addresses";
import { expect, test as base } from "./support/fixtures";

const RELEASE_DIRECTORY = `dist/release-${WEB_PORT}`;
const RELEASE_PORT = WEB_PORT + 1;
const NEXT_BUNDLE_PATH = `/_expo/static/js/web/index-${"0".repeat(32)}.js`;
const BARCODE = "725272730706";

const test = base.extend({
  baseURL: `http://127.0.0.1:${RELEASE_PORT}`,
  site: [
    async ({ baseURL: _baseURL }, provide) => {
      const { startWebServer } = await import("../benchmarks/webServer.mjs");
      let server;
      const stopServer = () => server.close().closeAllConnections();
      async function startServer(directory = RELEASE_DIRECTORY) {
        server = await startWebServer(directory, API_URL);
        await once(server.close().listen(RELEASE_PORT, "127.0.0.1"), "listening");
      }
      await startServer();
      await provide({ startServer, stopServer });
      stopServer();
    },
    { auto: true },
  ],
});

test.beforeAll(() => {
  test.setTimeout(600_000);
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", RELEASE_DIRECTORY], {
    env: { ...process.env, API_URL: "", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
});

function waitUntilCached(page) {
  return page.waitForFunction(() => {
    const { controller } = navigator.serviceWorker;
    const bundlePath = document.querySelector("script[src]").getAttribute("src");
    return (
      controller?.state === "activated" &&
      new URL(controller.scriptURL).searchParams.get("release") === bundlePath
    );
  });
}

function listCachedPaths(page) {
  return page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().map((request) => new URL(request.url).pathname);
  });
}

/** Serves a copy of the release with another bundle hash. Returns the old bundle path. */
async function deployNextRelease(site) {
  const directory = test.info().outputPath("release");
  cpSync(RELEASE_DIRECTORY, directory, { recursive: true });
  const html = readFileSync(`${directory}/index.html`, "utf8");
  const [oldBundlePath] = html.match(/\/_expo\/static\/js\/[^"]+/);
  renameSync(`${directory}${oldBundlePath}`, `${directory}${NEXT_BUNDLE_PATH}`);
  writeFileSync(`${directory}/index.html`, html.replace(oldBundlePath, NEXT_BUNDLE_PATH));
  site.stopServer();
  await site.startServer(directory);
  return oldBundlePath;
}

test("reopens with no network, sells, and syncs the sale later", async ({ page, site, store }) => {
  await store.createProduct({ name: "Tea", price: 250, barcode: BARCODE });
  await signIn(page, store.phone);
  await waitUntilCached(page);

  site.stopServer();
  await page.reload();
  await expect(getButton(page, "Menu")).toBeVisible();
  await scanCode(page, BARCODE);
  await payInCash(page);
  await site.startServer();
  await page.reload();

  await expect.poll(() => store.pullRecords("sales")).toMatchObject([{ total: 250 }]);
});

test("opens a deep link with no network", async ({ page, site, store }) => {
  await store.createProduct({ name: "Tea", price: 250 });
  await signIn(page, store.phone);
  await waitUntilCached(page);

  site.stopServer();
  await page.goto("/products");

  await expect(getText(page, "Tea")).toBeVisible();
});

test("caches no API response", async ({ page, store }) => {
  await page.goto("/");
  await waitUntilCached(page);

  await signIn(page, store.phone);

  const paths = await listCachedPaths(page);
  expect(paths.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(["/"]);
});

test("caches the camera's decoder before its first use", async ({ page }) => {
  await page.goto("/");
  await waitUntilCached(page);

  expect(await listCachedPaths(page)).toContainEqual(expect.stringMatching(/\.wasm$/));
});

test("replaces the cached release with a new one", async ({ page, site }) => {
  await page.goto("/");
  await waitUntilCached(page);

  const oldBundlePath = await deployNextRelease(site);
  await page.reload();
  await waitUntilCached(page);
  site.stopServer();
  await page.reload();

  await expect(getButton(page, "Send code")).toBeVisible();
  await expect(page.locator("script[src]").first()).toHaveAttribute("src", NEXT_BUNDLE_PATH);
  expect(await listCachedPaths(page)).not.toContain(oldBundlePath);
});
