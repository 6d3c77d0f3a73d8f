import { sha256 } from "js-sha256";
import { v4 as generateId } from "uuid";

import { AppError } from "../domain/errors";

export const PIN_LENGTH = 4;

const FREE_FAILURE_COUNT = 4;
const FIRST_DELAY_MS = 30_000;

// No hash protects so few digits from a search. The keystore and the delay do; the hash only
// keeps a PIN that is also used elsewhere from being read directly.
const hashPin = (salt, pin) => sha256(`${salt}:${pin}`);
const getPinKey = (staffId) => `pin.${staffId}`;

/** The PINs of the staff members who have signed in on this device. They never leave it. */
export function createPinStorage(tokenStorage, clock) {
  const readEntry = async (staffId) => JSON.parse(await tokenStorage.getItem(getPinKey(staffId)));
  const writeEntry = (staffId, entry) =>
    tokenStorage.setItem(getPinKey(staffId), JSON.stringify(entry));

  function savePin(staffId, pin) {
    const salt = generateId();
    return writeEntry(staffId, { salt, hash: hashPin(salt, pin), failureCount: 0, lockedUntil: 0 });
  }

  /** Throws unless `pin` is right. From the fifth failure on, each one doubles the delay. */
  async function verifyPin(staffId, pin) {
    const entry = await readEntry(staffId);
    if (!entry) throw new AppError("pin_not_set", `staffId=${staffId} has no PIN on this device`);
    const seconds = Math.ceil((entry.lockedUntil - clock.now()) / 1000);
    if (seconds > 0) {
      throw new AppError("pin_locked", `PIN is locked for ${seconds} s`, { details: { seconds } });
    }
    if (hashPin(entry.salt, pin) === entry.hash) return savePin(staffId, pin);

    const excessCount = entry.failureCount - FREE_FAILURE_COUNT;
    const lockedUntil = excessCount < 0 ? 0 : clock.now() + FIRST_DELAY_MS * 2 ** excessCount;
    await writeEntry(staffId, { ...entry, failureCount: entry.failureCount + 1, lockedUntil });
    throw new AppError("wrong_pin", `PIN of staffId=${staffId} does not match`);
  }

  return {
    savePin,
    verifyPin,
    hasPin: async (staffId) => (await readEntry(staffId)) !== null,
    removePin: (staffId) => tokenStorage.removeItem(getPinKey(staffId)),
  };
}
