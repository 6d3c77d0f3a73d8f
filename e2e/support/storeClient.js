import { randomInt, randomUUID } from "node:crypto";

import { createApi } from "../../src/api";
import { createHttpClient } from "../../src/api/client";
import { API_URL } from "./addresses";

export function generatePhone() {
  return `+1202${randomInt(2_000_000, 5_000_000)}`;
}

export async function readSignInCode(phone) {
  return (await createHttpClient(API_URL).post("/dev/sign-in-code", { phone })).code;
}

/** Signs `phone` in over HTTP as another register, for arranging and checking a store's data. */
export async function connectToStore(phone) {
  const http = createHttpClient(API_URL);
  const api = createApi(http);
  await api.auth.requestCode({ phone });
  const session = await api.auth.verifyCode({ phone, code: await readSignInCode(phone) });
  api.setToken(session.token);

  /** Applies one operation, which must succeed, and returns its payload. */
  async function applyOperation(type, payload, occurredAt = new Date()) {
    const operations = [{ id: randomUUID(), type, payload, occurredAt }];
    const [{ error }] = (await api.sync.pushOperations({ operations }, session.token)).results;
    if (error) throw new Error(`type=${type} was refused: ${error.message}`);
    return payload;
  }

  async function createProduct({ barcode, stock, ...fields }) {
    const variants = [{ id: randomUUID(), barcodes: barcode ? [barcode] : [] }];
    const product = await applyOperation("product.save", { id: randomUUID(), variants, ...fields });
    if (stock !== undefined) {
      const lines = product.variants.map(({ id }) => ({ variantId: id, qty: stock }));
      await applyOperation("stock.count", { lines });
    }
    return product;
  }

  const pullRecords = async (name) =>
    (await api.sync.pullChanges("", session.token)).records[name] ?? [];
  return { phone, session, http, api, applyOperation, createProduct, pullRecords };
}

export async function createStore(settings = {}) {
  const store = await connectToStore(generatePhone());
  const defaults = { name: "Corner Shop", category: "convenience", timeZone: "America/New_York" };
  await store.applyOperation("store.update", { ...defaults, ...settings });
  return store;
}
