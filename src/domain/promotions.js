import { getStoreClockTime, getStoreDay, getStoreInstant, shiftDay } from "./storeTime";

const MINUTE_MS = 60_000;

/** Returns "draft", "scheduled", "active" or "ended". The window excludes `endsAt`. */
export function getPromotionStatus(promotion, now) {
  const timestamp = new Date(now).getTime();
  if (promotion.status === "draft") return "draft";
  if (timestamp >= Date.parse(promotion.endsAt)) return "ended";
  return timestamp < Date.parse(promotion.startsAt) ? "scheduled" : "active";
}

/** An `isDaily` promotion applies only between the clock times of its start and its end. */
export function isPromotionInEffect(promotion, now, timeZone) {
  if (getPromotionStatus(promotion, now) !== "active") return false;
  if (!promotion.isDaily) return true;
  const [startTime, endTime, time] = [promotion.startsAt, promotion.endsAt, now].map((instant) =>
    getStoreClockTime(instant, timeZone),
  );
  const spansMidnight = endTime <= startTime;
  return spansMidnight ? time >= startTime || time < endTime : time >= startTime && time < endTime;
}

/** Returns the fields that end `promotion` at `now`. A daily one that has run keeps its hours. */
export function getEndingFields(promotion, now, timeZone) {
  const today = getStoreDay(now, timeZone);
  const endTime = getStoreClockTime(promotion.endsAt, timeZone);
  const lastDailyEnd = [today, shiftDay(today, -1)]
    .map((day) => getStoreInstant(day, timeZone, endTime))
    .find((instant) => Date.parse(instant) <= now);
  return promotion.isDaily && Date.parse(lastDailyEnd) > Date.parse(promotion.startsAt)
    ? { endsAt: lastDailyEnd }
    : { endsAt: new Date(now).toISOString(), isDaily: false };
}

/** Returns the first timestamp after `now` at which a promotion may start or end, or Infinity. */
export function getNextPromotionChange(promotions, now) {
  const timestamps = promotions
    .flatMap((promotion) => [Date.parse(promotion.startsAt), Date.parse(promotion.endsAt)])
    .filter((timestamp) => timestamp > now);
  const hasDailyHours = (promotion) =>
    promotion.isDaily && getPromotionStatus(promotion, now) === "active";
  if (promotions.some(hasDailyHours)) timestamps.push(now - (now % MINUTE_MS) + MINUTE_MS);
  return Math.min(...timestamps);
}

/** Returns the fields of `promotion` that a poster or its text can state. */
export function getPromotionTerms({ name, type, params, productIds, startsAt, endsAt, isDaily }) {
  return { name, type, params, productIds, startsAt, endsAt, isDaily };
}
