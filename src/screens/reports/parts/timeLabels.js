const WEEK_DAYS = 7;

const LONG_OPTIONS = {
  day: { weekday: "short", month: "short", day: "numeric" },
  month: { year: "numeric", month: "long" },
};

/** Names the row `id` of a breakdown by "hour", "day" or "month". */
export function formatTimeKey(formatters, groupBy, id, dayOptions = LONG_OPTIONS[groupBy]) {
  if (groupBy !== "hour") return formatters.formatDay(id, dayOptions);
  const instant = Date.UTC(2000, 0, 1, Number(id));
  return formatters.formatInstant(instant, { hour: "numeric", timeZone: "UTC" });
}

/** Like `formatTimeKey`, but short enough for an axis of `barCount` bars. */
export function formatAxisKey(formatters, groupBy, id, barCount) {
  const dayOptions =
    barCount <= WEEK_DAYS ? { weekday: "short" } : { month: "numeric", day: "numeric" };
  const options = groupBy === "month" ? { month: "short" } : dayOptions;
  return formatTimeKey(formatters, groupBy, id, options);
}
