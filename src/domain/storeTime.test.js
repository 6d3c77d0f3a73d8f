import { getStoreDay, getStoreInstant, shiftDay } from "./storeTime";

test("puts an evening sale at UTC-6 in its local day", () => {
  expect(getStoreDay("2027-01-16T01:00:00Z", "America/Chicago")).toBe("2027-01-15");
});

test("starts the day after a daylight saving change at the new offset", () => {
  expect(getStoreInstant("2027-03-15", "America/Chicago")).toBe("2027-03-15T05:00:00.000Z");
});

test("shifts a day across a month boundary", () => {
  expect(shiftDay("2027-03-01", -1)).toBe("2027-02-28");
});
