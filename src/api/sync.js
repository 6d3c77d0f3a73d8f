import { buildAuthHeaders } from "./client";

/** @typedef {import("./client").Schemas} Schemas */

const SYNC_TIMEOUT_MS = 60_000;

export function createSyncApi(client) {
  const buildConfig = (token) => ({ headers: buildAuthHeaders(token), timeout: SYNC_TIMEOUT_MS });
  return {
    /** @type {(body: Schemas["Push"], token: string) => Promise<Schemas["PushResult"]>} */
    pushOperations: (body, token) => client.post("/sync", body, buildConfig(token)),
    /** @type {(since: string, token: string) => Promise<Schemas["PullPage"]>} */
    pullChanges: (since, token) =>
      client.get("/sync", { ...buildConfig(token), params: { since } }),
  };
}
