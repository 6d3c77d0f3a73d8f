import { randomUUID } from "node:crypto";

import { createFakeServer } from "../dev/fakes/server";
import { createApi } from "../src/api";
import { createHttpClient } from "../src/api/client";
import { buildProductPayload, buildSalePayload } from "../test/builders";
import { API_URL } from "./support/addresses";
import { expect, test } from "./support/fixtures";
import { generatePhone, readSignInCode } from "./support/storeClient";

const SERVER_FACTORIES = {
  real: () => ({ api: createApi(createHttpClient(API_URL)), readCode: readSignInCode }),
  fake: () => {
    const server = createFakeServer({ now: Date.now });
    return { api: server.createApi(), readCode: server.readCode };
  },
};

async function openSession({ api, readCode }) {
  const phone = generatePhone();
  await api.auth.requestCode({ phone });
  const { token, staffId } = await api.auth.verifyCode({
    phone,
    code: await readCode(phone),
    registerId: randomUUID(),
  });
  const buildOperation = (type, payload) => ({
    id: randomUUID(),
    type,
    payload,
    staffId,
    occurredAt: new Date().toISOString(),
  });
  return {
    buildOperation,
    push: (...operations) => api.sync.pushOperations({ operations }, token),
    pull: (cursor = "") => api.sync.pullChanges(cursor, token),
  };
}

for (const [name, createServer] of Object.entries(SERVER_FACTORIES)) {
  test.describe(`the ${name} server`, () => {
    test("locks a phone after five wrong codes", async () => {
      const { api } = createServer();
      const phone = generatePhone();
      await api.auth.requestCode({ phone });

      const statuses = [];
      for (let count = 0; count < 6; count += 1) {
        await api.auth
          .verifyCode({ phone, code: "wrong" })
          .catch((error) => statuses.push(error.status));
      }

      expect(statuses).toEqual([401, 401, 401, 401, 401, 429]);
    });

    test("gives a new phone a store that is not set up", async () => {
      const { pull } = await openSession(createServer());

      expect((await pull()).records.stores).toMatchObject([{ isSetUp: false, feeRate: 0.0025 }]);
    });

    test("moves stock once for a repeated sale", async () => {
      const { buildOperation, push, pull } = await openSession(createServer());
      const product = buildProductPayload();
      await push(buildOperation("product.save", product));
      const sale = buildOperation("sale.create", buildSalePayload(product, { qty: 2 }));

      await push(sale, sale);

      expect((await pull()).records.stockLevels).toMatchObject([{ qty: -2, firstStockedAt: null }]);
    });

    test("returns only the changes after a cursor", async () => {
      const { buildOperation, push, pull } = await openSession(createServer());
      const { cursor } = await pull();

      await push(buildOperation("product.save", buildProductPayload()));

      expect(Object.keys((await pull(cursor)).records)).toEqual(["products"]);
    });

    test("refuses an unknown token with 401", async () => {
      await expect(createServer().api.sync.pullChanges("", "unknown")).rejects.toMatchObject({
        status: 401,
      });
    });
  });
}
