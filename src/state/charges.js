import { isConnectionError } from "../domain/errors";

// A charge's status is "pending", "paid" or "failed". An unanswered request counts as pending:
// the customer may have been charged, and only the server can tell.

export const CHARGE_POLL_INTERVAL_MS = 2000;

async function readStatus(request) {
  try {
    return (await request).status;
  } catch (error) {
    if (isConnectionError(error) || error.status >= 500) return "pending";
    throw error;
  }
}

export function startCharge({ payments }, { id, amount }, code) {
  return readStatus(payments.charge(amount, code, id));
}

export async function pollCharge({ payments }, chargeId) {
  try {
    return await readStatus(payments.query(chargeId));
  } catch (error) {
    if (error.code !== "not_found") throw error;
    // The request never arrived. Cancelling its id keeps a delayed copy from charging.
    return readStatus(payments.cancel(chargeId));
  }
}
