import { getStoreClockTime, getStoreDay, getStoreInstant, shiftDay } from "./storeTime";

test("puts an evening sale at UTC-6 in its local day", () => {
  expect(getStoreDay("2027-01-16T01:00:00Z", "America/Chicago")).toBe("2027-01-15");
});

test("starts the day after a daylight saving change at the new offset", () => {
  expect(getStoreInstant("2027-03-15", "America/Chicago")).toBe("2027-03-15T05:00:00.000Z");
});

test("shifts a day across a month boundary", () => {
  expect(shiftDay("2027-03-01", -1)).toBe("2027-02-28");
});

test.each([
  ["2027-01-15T18:15:00Z", "00:00"],
  ["2027-01-15T06:20:00Z", "12:05"],
])("reads the clock at UTC+5:45 for %s", (instant, expected) => {
  expect(getStoreClockTime(instant, "Asia/Kathmandu")).toBe(expected);
});

test("starts a day whose midnight is skipped at its first minute", () => {
  expect(getStoreInstant("2027-03-14", "America/Havana")).toBe("2027-03-14T05:00:00.000Z");
});

test("takes the first occurrence of a repeated time", () => {
  expect(getStoreInstant("2027-11-07", "America/Chicago", "01:30")).toBe(
    "2027-11-07T06:30:00.000Z",
  );
});
