import { getDuplicateWindow, hasHoursAcrossDays } from "./promotionWindow";

const HOURS = { startTime: "18:00", endTime: "21:00" };

test.each([
  ["2027-01-10", "2027-01-15"],
  ["2027-01-15", "2027-01-16"],
])("on 15 January, repeats the hours of %s on %s", (sourceDay, expectedDay) => {
  const source = { ...HOURS, startDay: sourceDay, endDay: sourceDay };

  const duplicate = getDuplicateWindow(source, "2027-01-15");

  expect(duplicate).toEqual({ ...HOURS, startDay: expectedDay, endDay: expectedDay });
});

test.each([
  ["2027-01-21", HOURS, true],
  ["2027-01-15", HOURS, false],
  ["2027-01-21", { startTime: "00:00", endTime: "23:59" }, false],
])("15 January to %s at %j has hours across days: %s", (endDay, hours, expected) => {
  expect(hasHoursAcrossDays({ startDay: "2027-01-15", endDay, ...hours })).toBe(expected);
});
