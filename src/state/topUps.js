import { AppError } from "../domain/errors";
import { CHARGE_POLL_INTERVAL_MS, pollCharge, startCharge } from "./charges";
import { enqueueOperations, requireOnline } from "./operations";

// A top-up by payment code is saved before the charge and stays saved until the charge has an
// outcome, so that a restart cannot take the customer's money without crediting it.
export const PENDING_TOP_UP_KEY = "pendingTopUp";

function savePendingTopUp({ storage }, topUp) {
  return storage.runExclusive(() => storage.writeValues({ [PENDING_TOP_UP_KEY]: topUp }));
}

/** `topUp` is `{id, memberId, amount, bonus, method}`. Its id is the operation's, so it applies once. */
export function recordTopUp(register, topUp, options) {
  return enqueueOperations(
    register,
    [{ id: topUp.id, type: "topUp.create", payload: topUp }],
    options,
  );
}

/** Charges `code` and records the top-up. Resolves to false if the register closed first. */
export async function topUpByCode(register, topUp, code) {
  requireOnline(register);
  if (await register.storage.readValue(PENDING_TOP_UP_KEY)) {
    throw new AppError("top_up_pending", "an earlier top-up still awaits its charge");
  }
  const chargedTopUp = { ...topUp, chargeId: topUp.id };
  await savePendingTopUp(register, chargedTopUp);
  const firstStatus = await startCharge(register.services, topUp, code).catch(async (error) => {
    await savePendingTopUp(register, null);
    throw error;
  });
  return settleTopUp(register, chargedTopUp, firstStatus);
}

/** Finishes the top-up whose charge had no outcome when the app last stopped. */
export async function resumeTopUp(register) {
  const topUp = await register.storage.readValue(PENDING_TOP_UP_KEY);
  if (topUp)
    await settleTopUp(register, topUp, await pollCharge(register.services, topUp.chargeId));
}

async function settleTopUp(register, topUp, firstStatus) {
  let status = firstStatus;
  while (status === "pending") {
    await new Promise((resolve) => setTimeout(resolve, CHARGE_POLL_INTERVAL_MS));
    if (register.engine.isStopped()) return false;
    status = await pollCharge(register.services, topUp.chargeId);
  }
  if (status === "failed") {
    await savePendingTopUp(register, null);
    throw new AppError("charge_failed", `charge id=${topUp.chargeId} failed`);
  }
  await recordTopUp(register, topUp, { values: { [PENDING_TOP_UP_KEY]: null } });
  return true;
}
