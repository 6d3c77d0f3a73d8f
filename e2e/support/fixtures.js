import { test as base, expect } from "@playwright/test";

import { API_URL } from "./addresses";
import { createStore } from "./storeClient";

// What Chromium reports for a request, a socket and the scan sound while a test is offline.
const NETWORK_ERROR_PATTERN = /Failed to load resource|^WebSocket|no supported source/;

/** Points the development entry in `page` at the test server, and collects its errors. */
async function preparePage(page, errors) {
  function recordError(text) {
    if (!NETWORK_ERROR_PATTERN.test(text)) errors.push(text);
  }
  page.on("pageerror", (error) => recordError(error.stack || error.message));
  page.on("console", (message) => {
    if (message.type() === "error") recordError(message.text());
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
