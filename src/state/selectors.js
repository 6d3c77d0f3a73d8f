import { isConnectionError } from "../domain/errors";
import { memoizeByRecord } from "../domain/memoize";

export function selectStore(records) {
  return records.stores.values().next().value;
}

export function selectIsOnline(status) {
  return status.isConnected && !isConnectionError(status.error);
}

/** Returns the ids of the records that the operations in `outbox` create or change. */
export const selectUnsyncedIds = memoizeByRecord(
  (outbox) =>
    new Set(outbox.flatMap(({ payload }) => [payload.id, payload.sale?.id, payload.refund?.id])),
);
