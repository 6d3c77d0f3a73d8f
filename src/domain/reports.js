import { differenceInCalendarDays, parseISO } from "date-fns";
import { object, string } from "yup";

import { prorateAmount } from "./money";
import { shiftDay } from "./storeTime";

// `days` is `{firstDay, lastDay}` and includes both.

const MAX_RANGE_DAYS = 731;
const MAX_DAILY_CHART_DAYS = 62;

const getMonthStart = (day) => `${day.slice(0, 7)}-01`;

export function getPresetDays(preset, today) {
  const yesterday = shiftDay(today, -1);
  const lastMonthEnd = shiftDay(getMonthStart(today), -1);
  const [firstDay, lastDay] = {
    today: [today, today],
    yesterday: [yesterday, yesterday],
    week: [shiftDay(today, -6), today],
    month: [getMonthStart(today), today],
    lastMonth: [getMonthStart(lastMonthEnd), lastMonthEnd],
    quarter: [shiftDay(today, -89), today],
    year: [`${today.slice(0, 4)}-01-01`, today],
  }[preset];
  return { firstDay, lastDay };
}

export function countDays({ firstDay, lastDay }) {
  return differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay)) + 1;
}

/** Returns the unit of time that gives `days` a readable number of bars. */
export function getTimeGrouping(days) {
  const dayCount = countDays(days);
  if (dayCount === 1) return "hour";
  return dayCount <= MAX_DAILY_CHART_DAYS ? "day" : "month";
}

/** Returns the whole percent change, or null unless `previousAmount` is positive. */
export function calculateChangePct(amount, previousAmount) {
  return previousAmount > 0 ? prorateAmount(100, amount - previousAmount, previousAmount) : null;
}

export const DAYS_SCHEMA = object({
  firstDay: string().required("validation.required"),
  lastDay: string()
    .required("validation.required")
    .test("length", (lastDay, { parent, createError }) => {
      if (!lastDay || !parent.firstDay) return true;
      const dayCount = countDays(parent);
      if (dayCount < 1) return createError({ message: "errors.range_reversed" });
      const message = { key: "errors.range_too_long", maxDays: MAX_RANGE_DAYS };
      return dayCount <= MAX_RANGE_DAYS || createError({ message });
    }),
});
