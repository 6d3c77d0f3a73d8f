import { buildAuthHeaders } from "./client";

/** @typedef {import("./client").Schemas} Schemas */
/** @typedef {{after?: number, before?: number}} SequenceRange */

// A message may carry a photo.
const SEND_TIMEOUT_MS = 60_000;

/** The token selects the thread, so it is explicit: several staff members can share a register. */
export function createSupportApi(client) {
  return {
    /** @type {(range: SequenceRange, token: string) => Promise<Schemas["SupportPage"]>} */
    listMessages: (range, token) =>
      client.get("/support/messages", { params: range, headers: buildAuthHeaders(token) }),
    /** @type {(message: Schemas["NewSupportMessage"], range: SequenceRange, token: string) => Promise<Schemas["SupportPage"]>} */
    sendMessage: (message, range, token) =>
      client.post("/support/messages", message, {
        params: range,
        headers: buildAuthHeaders(token),
        timeout: SEND_TIMEOUT_MS,
      }),
    /** @type {(activity: Schemas["SupportActivity"], token: string) => Promise<void>} */
    reportActivity: (activity, token) =>
      client.post("/support/activity", activity, { headers: buildAuthHeaders(token) }),
  };
}
