import { buildPromotion } from "../../test/builders";
import { getEndingFields, getNextPromotionChange, isPromotionInEffect } from "./promotions";
import { getStoreInstant } from "./storeTime";

// Daylight saving time starts there on 14 March 2027.
const TIME_ZONE = "America/Chicago";

const getInstant = (day, clockTime) => getStoreInstant(`2027-03-${day}`, TIME_ZONE, clockTime);

function buildDailyPromotion(startTime, endTime) {
  return buildPromotion({
    isDaily: true,
    startsAt: getInstant("10", startTime),
    endsAt: getInstant("20", endTime),
  });
}

test.each([
  ["18:00", "21:00", "17:59", false],
  ["18:00", "21:00", "18:00", true],
  ["18:00", "21:00", "21:00", false],
  ["18:00", "00:00", "23:59", true],
  ["18:00", "00:00", "00:00", false],
  ["22:00", "02:00", "01:59", true],
  ["22:00", "02:00", "12:00", false],
])("daily from %s to %s, in effect at %s: %s", (startTime, endTime, clockTime, expected) => {
  const promotion = buildDailyPromotion(startTime, endTime);

  expect(isPromotionInEffect(promotion, getInstant("16", clockTime), TIME_ZONE)).toBe(expected);
});

test("ends a daily promotion after its last day", () => {
  const promotion = buildDailyPromotion("18:00", "21:00");

  expect(isPromotionInEffect(promotion, getInstant("21", "19:00"), TIME_ZONE)).toBe(false);
});

test("expects a change at the next minute while a daily promotion is active", () => {
  const now = Date.parse("2027-03-16T22:59:20Z");

  const nextChange = getNextPromotionChange([buildDailyPromotion("18:00", "21:00")], now);

  expect(new Date(nextChange).toISOString()).toBe("2027-03-16T23:00:00.000Z");
});

test("ending a daily promotion early keeps its hours", () => {
  const now = Date.parse(getInstant("16", "19:00"));

  const fields = getEndingFields(buildDailyPromotion("18:00", "21:00"), now, TIME_ZONE);

  expect(fields).toEqual({ endsAt: getInstant("15", "21:00") });
});

test("ending a daily promotion on its first day leaves one continuous window", () => {
  const endsAt = getInstant("10", "19:00");

  const fields = getEndingFields(
    buildDailyPromotion("18:00", "21:00"),
    Date.parse(endsAt),
    TIME_ZONE,
  );

  expect(fields).toEqual({ endsAt, isDaily: false });
});
