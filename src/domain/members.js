import { Big } from "big.js";

import { memoizeByRecord } from "./memoize";
import { createTextMatcher, normalizeSearchText } from "./textSearch";

export function calculateEarnedPoints(amount, { pointsPerCurrencyUnit, currencyDecimals }) {
  const points = Big(amount).times(pointsPerCurrencyUnit).times(`1e-${currencyDecimals}`);
  return points.round(0, Big.roundDown).toNumber();
}

/** Returns what `points` are worth in minor units, rounded down. */
export function calculatePointsValue(points, store) {
  const value = Big(points).times(`1e${store.currencyDecimals}`);
  return value.div(store.redemptionPointsPerCurrencyUnit).round(0, Big.roundDown).toNumber();
}

/** Returns the points that a discount of `amount` costs, rounded up. */
export function calculatePointsCost(amount, store) {
  const points = Big(amount).times(store.redemptionPointsPerCurrencyUnit);
  return points.times(`1e-${store.currencyDecimals}`).round(0, Big.roundUp).toNumber();
}

export function sortLevels(memberLevels) {
  return [...memberLevels.values()].sort((a, b) => a.minSpend - b.minSpend);
}

/** Returns the member's `level` and the `nextLevel`; either may be null. */
export function getMemberLevels(member, memberLevels) {
  const levels = sortLevels(memberLevels);
  const reachedCount = levels.filter((level) => level.minSpend <= member.lifetimeSpend).length;
  return { level: levels[reachedCount - 1] ?? null, nextLevel: levels[reachedCount] ?? null };
}

export function calculateTopUpBonus(amount, topUpRules) {
  const reachedRules = topUpRules.filter((rule) => amount >= rule.amount);
  return Math.max(0, ...reachedRules.map((rule) => rule.bonus));
}

/** Returns the day on which `birthday` falls in `year`; 29 February becomes the 28th if needed. */
export function getBirthdayInYear(birthday, year) {
  const isLeapYear = new Date(Date.UTC(year, 1, 29)).getUTCMonth() === 1;
  const monthAndDay = birthday.slice(5);
  return `${year}-${monthAndDay === "02-29" && !isLeapYear ? "02-28" : monthAndDay}`;
}

const getSearchName = memoizeByRecord((member) => normalizeSearchText(member.name));

const sortMembers = memoizeByRecord((members) =>
  [...members.values()].sort((a, b) => (getSearchName(a) < getSearchName(b) ? -1 : 1)),
);

/** Returns the members whose name, or any part of whose phone, matches `query`. */
export function searchMembers(members, query) {
  const isNameMatch = createTextMatcher(query);
  const digits = normalizeSearchText(query).replace(/[\s()+.-]/g, "");
  // A national number starts with a trunk prefix of 0, which the stored E.164 form omits.
  const phoneDigits = digits.length > 4 ? digits.replace(/^0/, "") : digits;
  const isPhoneQuery = /^\d+$/.test(phoneDigits);
  return sortMembers(members).filter(
    (member) =>
      isNameMatch(getSearchName(member)) || (isPhoneQuery && member.phone.includes(phoneDigits)),
  );
}
