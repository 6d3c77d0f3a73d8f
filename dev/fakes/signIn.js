import { AppError } from "../../src/domain/errors";

const MINUTE_MS = 60_000;
const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const LOCK_DURATION_MS = 10 * MINUTE_MS;
const MAX_FAILURE_COUNT = 5;

/** The server's rules for sign-in codes, on `clock`. */
export function createFakeSignIn(clock) {
  const entriesByPhone = new Map();

  function getUnlockedEntry(phone) {
    if (!entriesByPhone.has(phone)) entriesByPhone.set(phone, { failureCount: 0, lockedUntil: 0 });
    const entry = entriesByPhone.get(phone);
    const minutes = Math.ceil((entry.lockedUntil - clock.now()) / MINUTE_MS);
    if (minutes <= 0) return entry;
    throw new AppError("phone_locked", "phone is locked", { status: 429, details: { minutes } });
  }

  function issueCode(phone) {
    const code = String(Math.floor(Math.random() * 1e6)).padStart(6, "0");
    Object.assign(getUnlockedEntry(phone), { code, expiresAt: clock.now() + CODE_LIFETIME_MS });
  }

  function consumeCode(phone, code) {
    const entry = getUnlockedEntry(phone);
    if (code === entry.code && clock.now() < entry.expiresAt) {
      entriesByPhone.delete(phone);
      return;
    }
    entry.failureCount += 1;
    if (entry.failureCount === MAX_FAILURE_COUNT) {
      entriesByPhone.set(phone, { failureCount: 0, lockedUntil: clock.now() + LOCK_DURATION_MS });
    }
    throw new AppError("invalid_code", "code is wrong or expired", { status: 401 });
  }

  return { issueCode, consumeCode, readCode: (phone) => entriesByPhone.get(phone).code };
}
