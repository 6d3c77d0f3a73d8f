/** Returns "draft", "scheduled", "active" or "ended". The window excludes `endsAt`. */
export function getPromotionStatus(promotion, now) {
  const timestamp = new Date(now).getTime();
  if (promotion.status === "draft") return "draft";
  if (timestamp >= Date.parse(promotion.endsAt)) return "ended";
  return timestamp < Date.parse(promotion.startsAt) ? "scheduled" : "active";
}

/** Returns the timestamp after `now` at which a promotion next starts or ends, or Infinity. */
export function getNextPromotionChange(promotions, now) {
  const timestamps = promotions
    .flatMap((promotion) => [Date.parse(promotion.startsAt), Date.parse(promotion.endsAt)])
    .filter((timestamp) => timestamp > now);
  return Math.min(...timestamps);
}

/** Returns the fields of `promotion` that a poster or its text can state. */
export function getPromotionTerms({ name, type, params, productIds, startsAt, endsAt }) {
  return { name, type, params, productIds, startsAt, endsAt };
}
