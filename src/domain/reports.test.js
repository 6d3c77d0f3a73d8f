import { calculateChangePct, DAYS_SCHEMA, getPresetDays, getTimeGrouping } from "./reports";

test.each([
  ["week", "2028-02-26", "2028-03-03"],
  ["month", "2028-03-01", "2028-03-03"],
  ["lastMonth", "2028-02-01", "2028-02-29"],
  ["year", "2028-01-01", "2028-03-03"],
])("resolves the preset %s in a leap year", (preset, firstDay, lastDay) => {
  expect(getPresetDays(preset, "2028-03-03")).toEqual({ firstDay, lastDay });
});

test.each([
  ["2027-01-01", "hour"],
  ["2027-01-31", "day"],
  ["2027-06-30", "month"],
])("groups 1 January to %s by %s", (lastDay, expected) => {
  expect(getTimeGrouping({ firstDay: "2027-01-01", lastDay })).toBe(expected);
});

test.each([
  [112, 100, 12],
  [0, 100, -100],
  [100, 0, null],
  [100, -50, null],
])("the change to %i from %i is %p percent", (amount, previousAmount, expected) => {
  expect(calculateChangePct(amount, previousAmount)).toBe(expected);
});

test.each([
  ["2026-12-31", "errors.range_reversed"],
  ["2029-01-01", { key: "errors.range_too_long", maxDays: 731 }],
])("refuses a range from 1 January 2027 to %s", async (lastDay, message) => {
  const validation = DAYS_SCHEMA.validate({ firstDay: "2027-01-01", lastDay });

  await expect(validation).rejects.toMatchObject({ errors: [message] });
});
