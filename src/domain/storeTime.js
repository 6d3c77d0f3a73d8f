import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";

// A day is a "yyyy-MM-dd" string. An instant is an ISO string or a timestamp in milliseconds.

export function formatDay(date) {
  return lightFormat(date, "yyyy-MM-dd");
}

export function getStoreDay(instant, timeZone) {
  return formatDay(new TZDate(new Date(instant).getTime(), timeZone));
}

/** Returns the wall-clock time of `instant` in `timeZone` as "HH:mm". */
export function getStoreClockTime(instant, timeZone) {
  return lightFormat(new TZDate(new Date(instant).getTime(), timeZone), "HH:mm");
}

/** Returns the ISO instant at which `day` reaches `clockTime` in `timeZone`. */
export function getStoreInstant(day, timeZone, clockTime = "00:00") {
  const [year, month, dayOfMonth] = day.split("-").map(Number);
  const [hours, minutes] = clockTime.split(":").map(Number);
  const date = new TZDate(year, month - 1, dayOfMonth, hours, minutes, timeZone);
  return new Date(date.getTime()).toISOString();
}

export function shiftDay(day, dayCount) {
  return formatDay(addDays(new TZDate(`${day}T00:00:00Z`, "UTC"), dayCount));
}

/** Splits `records`, sorted newest first by their ISO `timeField`, into `{day, records}` groups. */
export function groupByStoreDay(records, timeField, timeZone) {
  const groups = [];
  // Time zone conversion is slow, so it runs once a day instead of once a record.
  let dayStart = null;
  for (const record of records) {
    if (dayStart === null || record[timeField] < dayStart) {
      const day = getStoreDay(record[timeField], timeZone);
      dayStart = getStoreInstant(day, timeZone);
      groups.push({ day, records: [] });
    }
    groups.at(-1).records.push(record);
  }
  return groups;
}
