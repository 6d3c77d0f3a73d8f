// A day is a "yyyy-MM-dd" string. An instant is an ISO string or a timestamp in milliseconds.
// Time zone libraries need parts of Intl that Hermes lacks, so this uses only `format`.

const DAY_MS = 24 * 60 * 60 * 1000;
const DAY_LENGTH = "yyyy-MM-dd".length;
const FIELD_OPTIONS = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
};

const formatsByTimeZone = new Map();

/** Returns the minute that clocks in `timeZone` show at `instant`, as a timestamp read in UTC. */
function getWallTime(instant, timeZone) {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat("en-US", { ...FIELD_OPTIONS, timeZone }),
    );
  }
  const text = formatsByTimeZone.get(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // A phone's own 24-hour setting may override the locale's 12-hour clock.
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + 12 * Number(text.includes("PM")) : hour;
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}

const formatUtc = (timestamp) => new Date(timestamp).toISOString();

export function getStoreDay(instant, timeZone) {
  return formatUtc(getWallTime(instant, timeZone)).slice(0, DAY_LENGTH);
}

/** Returns the wall-clock time of `instant` in `timeZone` as "HH:mm". */
export function getStoreClockTime(instant, timeZone) {
  return /\d\d:\d\d/.exec(formatUtc(getWallTime(instant, timeZone)))[0];
}

/**
 * Returns the ISO instant at which `day` reaches `clockTime` in `timeZone`. At a daylight saving
 * change, a repeated time gives its first occurrence and a skipped time moves forward.
 */
export function getStoreInstant(day, timeZone, clockTime = "00:00") {
  const wallTime = Date.parse(`${day}T${clockTime}:00Z`);
  const candidates = [wallTime - DAY_MS, wallTime + DAY_MS].map(
    (timestamp) => wallTime - (getWallTime(timestamp, timeZone) - timestamp),
  );
  const exactMatch = candidates.find((timestamp) => getWallTime(timestamp, timeZone) === wallTime);
  return formatUtc(exactMatch ?? candidates[0]);
}

export function shiftDay(day, dayCount) {
  return formatUtc(Date.parse(day) + dayCount * DAY_MS).slice(0, DAY_LENGTH);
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
