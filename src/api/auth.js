import { buildAuthHeaders } from "./client";

/** @typedef {import("./client").Schemas} Schemas */

export function createAuthApi(client) {
  return {
    /** @type {(body: Schemas["CodeRequest"]) => Promise<void>} */
    requestCode: (body) => client.post("/auth/request-code", body),
    /** @type {(body: Schemas["Verification"]) => Promise<Schemas["Session"]>} */
    verifyCode: (body) => client.post("/auth/verify", body),
    /** @type {(storeId: string, token: string) => Promise<Schemas["Session"]>} */
    chooseStore: (storeId, token) =>
      client.post("/auth/choose-store", { storeId }, { headers: buildAuthHeaders(token) }),
    /** @type {() => Promise<void>} */
    signOut: () => client.post("/auth/sign-out"),
  };
}
