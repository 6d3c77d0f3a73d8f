import { AppError, isConnectionError } from "../domain/errors";
import { SALE_COUNTER_KEY } from "./completeSale";
import { PENDING_TOP_UP_KEY } from "./topUps";

/** Throws unless everything on this device has reached the server. */
export function checkCanSignOut(register) {
  const queues = [register.data.getState(), ...Object.values(register.support.chats.getState())];
  const count = queues.flatMap(({ outbox }) => outbox).length;
  if (count > 0) {
    throw new AppError("unsynced_changes", `outbox has ${count} operations`, {
      details: { count },
    });
  }
  const { cart, heldCarts } = register.cart.getState();
  if ([cart, ...heldCarts].some(({ tenders }) => tenders.length > 0)) {
    throw new AppError("cart_has_payments", "a cart holds tenders of an unfinished sale");
  }
}

/** Revokes the register's tokens if the server is reachable, and leaves the store. */
export async function signOut(register) {
  checkCanSignOut(register);
  try {
    await register.services.api.auth.signOut();
  } catch (error) {
    if (!isConnectionError(error) && error.status !== 401) throw error;
  }
  // A sale may have been made while the request was under way.
  checkCanSignOut(register);
  await leaveStore(register);
}

/** Erases the store, and the tokens and PINs of its staff, from this device. */
export async function leaveStore({ app, engine, chatSync, storage, getSession }) {
  const { staffIds } = getSession();
  engine.stopSync();
  chatSync.stopSync();
  await storage.runExclusive(async () => {
    // The register keeps its number, and an unsettled charge resumes at the next sign-in.
    const keptKeys = [SALE_COUNTER_KEY, PENDING_TOP_UP_KEY];
    const keys = await storage.listKeys();
    await storage.removeKeys(keys.filter((key) => !keptKeys.includes(key)));
  });
  await app.session.getState().endSession({ isExpired: false, staffIds });
}
