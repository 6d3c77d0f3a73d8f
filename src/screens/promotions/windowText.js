import { getStoreClockTime, getStoreDay } from "../../domain/storeTime";
import { TIME_OPTIONS } from "../../i18n/formatters";

const DAY_OPTIONS = { month: "short", day: "numeric" };

/** Returns the days of a promotion, and its hours unless it covers whole days. */
export function describeWindow({ t, formatters, store }, { startsAt, endsAt, isDaily }) {
  const { formatInstant } = formatters;
  const isMidnight = (instant) => getStoreClockTime(instant, store.timeZone) === "00:00";
  // The window excludes `endsAt`.
  const end = isMidnight(endsAt) ? Date.parse(endsAt) - 1 : endsAt;
  if (isDaily) {
    const formatRange = (options) =>
      `${formatInstant(startsAt, options)} – ${formatInstant(end, options)}`;
    return t("promotions.dailyHours", {
      days: formatRange(DAY_OPTIONS),
      hours: formatRange(TIME_OPTIONS),
    });
  }

  const isOneDay = getStoreDay(startsAt, store.timeZone) === getStoreDay(end, store.timeZone);
  const hasHours = !isMidnight(startsAt) || !isMidnight(endsAt);
  const options = hasHours ? { ...DAY_OPTIONS, ...TIME_OPTIONS } : DAY_OPTIONS;

  const startText = formatInstant(startsAt, options);
  if (isOneDay && !hasHours) return startText;
  return `${startText} – ${formatInstant(end, isOneDay ? TIME_OPTIONS : options)}`;
}
