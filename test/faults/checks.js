import { isDeepStrictEqual } from "node:util";

import { createApi } from "../../src/api";
import { createHttpClient } from "../../src/api/client";
import { createEmptyRecords } from "../../src/storage/collections";

const LEDGER_PAGE_SIZE = 50;

/** Returns each guarantee with the list of its violations. */
export async function checkGuarantees({ server, registers, journal }) {
  const [{ token }] = server.grants;
  const api = createApi(createHttpClient(server.url));
  api.setToken(token);
  const records = await pullAllRecords(api, token);
  const sales = [...records.sales.values()];
  const topUpIds = await listTopUpIds(api, records.members.keys());
  const listMissing = (ids, collection) => [...ids].filter((id) => !collection.has(id));
  const listRejections = (register) => [...register.data.getState().rejections.values()];

  return {
    "every completed sale exists": listMissing(journal.completedSaleIds, records.sales),
    "every sale has the total that the cashier saw": sales.filter(
      ({ id, total }) => journal.attemptedTotals.get(id) !== total,
    ),
    "no sale number repeats": listDuplicates(sales.map((sale) => sale.number)),
    "every issued refund exists": listMissing(journal.refundIds, records.refunds),
    "every top-up is credited once": [
      ...listMissing(journal.topUpIds, new Set(topUpIds)),
      ...listDuplicates(topUpIds),
    ],
    "no queued operation is rejected": registers
      .flatMap(listRejections)
      .filter(({ isDirect }) => !isDirect)
      .map(({ type, error }) => `${type}: ${error.message}`),
    "no operation is left unapplied": [...records.flags.values()].filter(({ code }) =>
      ["operation_failed", "unknown_product"].includes(code),
    ),
    "every device equals the server": registers.flatMap((register) =>
      listDifferences(register.getRecords(), records),
    ),
    "every cached total equals its ledger": await server.listDiscrepancies(),
  };
}

async function pullAllRecords(api, token) {
  const records = createEmptyRecords();
  let page = { cursor: "", remainingCount: 1 };
  while (page.remainingCount > 0) {
    page = await api.sync.pullChanges(page.cursor, token);
    for (const [name, list] of Object.entries(page.records))
      list.forEach((record) => records[name].set(record.id, record));
  }
  return records;
}

async function listTopUpIds(api, memberIds) {
  const txns = [];
  for (const memberId of memberIds) {
    let page;
    for (
      let offset = 0;
      offset === 0 || page.length === LEDGER_PAGE_SIZE;
      offset += LEDGER_PAGE_SIZE
    ) {
      page = await api.members.listBalanceTxns(memberId, offset);
      txns.push(...page);
    }
  }
  return txns.filter(({ kind }) => kind === "topup").map(({ refId }) => refId);
}

function listDuplicates(values) {
  return [...values].sort().filter((value, index, sorted) => value === sorted[index - 1]);
}

function listDifferences(deviceRecords, serverRecords) {
  return Object.entries(serverRecords).flatMap(([name, expected]) => {
    const actual = deviceRecords[name];
    return [...new Set([...expected.keys(), ...actual.keys()])]
      .filter((id) => !isDeepStrictEqual(actual.get(id), expected.get(id)))
      .map((id) => JSON.stringify({ name, device: actual.get(id), server: expected.get(id) }));
  });
}
