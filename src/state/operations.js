import { v4 as generateId } from "uuid";

import { AppError } from "../domain/errors";
import { selectIsOnline } from "./selectors";

/** Saves `drafts`, each `{type, payload}`, as the current staff member, in one transaction. */
export function enqueueOperations(register, drafts, options) {
  const { staffId } = register.getSession();
  const authoredDrafts = drafts.map((draft) => ({ ...draft, staffId }));
  return register.engine.enqueueOperations(authoredDrafts, options);
}

/** Saves one operation. Screens show its effect at once; it works offline. */
export function enqueueOperation(register, type, payload) {
  return enqueueOperations(register, [{ type, payload }]);
}

/**
 * Saves a direct operation and waits for the server's answer. Rejects with the server's refusal,
 * or with `awaiting_confirmation` if no answer arrived; the outbox then keeps repeating it.
 */
export async function submitOperation(register, type, payload) {
  requireOnline(register);
  const id = generateId();
  await enqueueOperations(register, [{ id, type, payload, isDirect: true }]);
  await register.engine.requestSync();
  const { isPending, error } = getOperationOutcome(register, id);
  if (isPending) throw new AppError("awaiting_confirmation", `operation id=${id} has no result`);
  if (error) {
    await register.engine.dismissRejection(id);
    throw error;
  }
}

/** Returns whether the saved operation `id` is still in the outbox, and its refusal if any. */
export function getOperationOutcome(register, id) {
  const { outbox, rejections } = register.data.getState();
  const refusal = rejections.get(id)?.error;
  return {
    isPending: outbox.some((operation) => operation.id === id),
    error: refusal ? new AppError(refusal.code, refusal.message, refusal) : null,
  };
}

export function requireOnline(register) {
  if (!selectIsOnline(register.status.getState())) {
    throw new AppError("network_error", "the action needs a connection to the server");
  }
}

/** Returns the entries of `values` that differ from `record`, so that an edit sends only those. */
export function pickChangedFields(record, values) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(record?.[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}
