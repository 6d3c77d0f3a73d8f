import { create, isCancel } from "axios";

import { AppError } from "../domain/errors";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const DEFAULT_TIMEOUT_MS = 20_000;
// A proxy answers with these when the API process is down.
const UNREACHABLE_STATUSES = [502, 503, 504];

/** Returns an axios client that resolves to the response body and rejects with an AppError. */
export function createHttpClient(baseUrl) {
  const client = create({ baseURL: baseUrl, timeout: DEFAULT_TIMEOUT_MS });
  client.interceptors.response.use(
    (response) => response.data,
    (error) => Promise.reject(convertError(error)),
  );
  return client;
}

export function buildAuthHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}

function convertError(cause) {
  const status = cause.response?.status;
  if (isCancel(cause)) return new AppError("cancelled", cause.message, { cause });
  if (cause.code === "ECONNABORTED") return new AppError("timeout", cause.message, { cause });
  if (!status || UNREACHABLE_STATUSES.includes(status)) {
    return new AppError("network_error", cause.message, { cause });
  }
  const data = readErrorBody(cause.response);
  const message = data?.message ?? cause.message;
  return new AppError(data?.code ?? "unknown", message, { status, details: data?.details });
}

/** A refused download delivers its JSON error as bytes. */
function readErrorBody({ data, headers }) {
  const isUndecoded = data instanceof ArrayBuffer && headers["content-type"] === "application/json";
  return isUndecoded ? JSON.parse(new TextDecoder().decode(data)) : data;
}
