import {
  getStoreClockTime,
  getStoreDay,
  getStoreInstant,
  shiftDay,
} from "../../../domain/storeTime";

// The form holds a window as `{startDay, startTime, endDay, endTime, isDaily}`, in store time.

const START_OF_DAY = "00:00";
// The form shows a window that ends at midnight as ending in the last minute of the day before.
const END_OF_DAY = "23:59";

export const WINDOW_PRESETS = {
  today: { dayCount: 1, startTime: START_OF_DAY },
  evening: { dayCount: 1, startTime: "18:00" },
  evenings: { dayCount: 30, startTime: "18:00", isDaily: true },
  week: { dayCount: 7, startTime: START_OF_DAY },
  month: { dayCount: 30, startTime: START_OF_DAY },
};

export function getPresetWindow(preset, today) {
  const { dayCount, startTime, isDaily = false } = WINDOW_PRESETS[preset];
  return {
    startDay: today,
    startTime,
    endDay: shiftDay(today, dayCount - 1),
    endTime: END_OF_DAY,
    isDaily,
  };
}

export function convertToWindow({ startsAt, endsAt, isDaily = false }, timeZone) {
  const endTime = getStoreClockTime(endsAt, timeZone);
  return {
    startDay: getStoreDay(startsAt, timeZone),
    startTime: getStoreClockTime(startsAt, timeZone),
    endDay: getStoreDay(Date.parse(endsAt) - 1, timeZone),
    endTime: endTime === START_OF_DAY ? END_OF_DAY : endTime,
    isDaily,
  };
}

export function convertToInstants({ startDay, startTime, endDay, endTime }, timeZone) {
  return {
    startsAt: getStoreInstant(startDay, timeZone, startTime),
    endsAt:
      endTime === END_OF_DAY
        ? getStoreInstant(shiftDay(endDay, 1), timeZone)
        : getStoreInstant(endDay, timeZone, endTime),
  };
}

/** A copy keeps daily hours, and moves a part of one day to the next free day. */
export function getDuplicateWindow(source, today) {
  const week = getPresetWindow("week", today);
  if (source.isDaily) return { ...source, startDay: week.startDay, endDay: week.endDay };
  const isPartOfDay = source.startDay === source.endDay && source.startTime !== START_OF_DAY;
  if (!isPartOfDay) return week;
  const day = source.endDay < today ? today : shiftDay(source.endDay, 1);
  return { ...source, startDay: day, endDay: day };
}

/** Tells whether a window of several days has hours, which may repeat daily. */
export function hasHoursAcrossDays({ startDay, startTime, endDay, endTime }) {
  return startDay < endDay && (startTime !== START_OF_DAY || endTime !== END_OF_DAY);
}
