import { test as base, expect } from "@playwright/test";

import { API_URL } from "./addresses";
import { createStore } from "./storeClient";

/** Points the development entry in `page` at the test server, and collects its errors. */
async function preparePage(page, errors) {
  page.on("pageerror", (error) => errors.push(error.stack));
  page.on("console", (message) => {
    const isNetworkLog = /Failed to load resource|WebSocket/.test(message.text());
    if (message.type() === "error" && !isNetworkLog) errors.push(message.text());
  });
  await page.addInitScript((url) => (globalThis.AWNING_API_URL = url), API_URL);
  return page;
}

export const test = base.extend({
  /** Fails a test whose pages log an error. */
  pageErrors: async ({ baseURL: _baseURL }, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  page: async ({ page, pageErrors }, provide) => provide(await preparePage(page, pageErrors)),
  /** A second device, with its own storage. */
  secondPage: async ({ browser, pageErrors }, provide) => {
    const context = await browser.newContext();
    await provide(await preparePage(await context.newPage(), pageErrors));
    await context.close();
  },
  /** A new, empty store. */
  store: async ({ baseURL: _baseURL }, provide) => provide(await createStore()),
});

export { expect };
