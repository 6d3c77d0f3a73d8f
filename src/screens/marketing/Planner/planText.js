const MAX_NAMED_PRODUCTS = 3;

export function describeEvidence(t, formatters, { kind, evidence, promotion }) {
  const { formatInstant, formatMoney, formatNumber, formatPercent } = formatters;
  const { count = 0, amount = 0, referenceAmount = 0, percent = 0, ratio = 0 } = evidence;
  return t(`planner.kinds.${kind}.evidence`, {
    total: formatNumber(count),
    dayCount: evidence.dayCount,
    amount: formatMoney(amount),
    referenceAmount: formatMoney(referenceAmount),
    percent: formatPercent(percent),
    ratio: formatNumber(ratio),
    weekday: formatInstant(promotion.startsAt, { weekday: "long" }),
    month: formatInstant(promotion.startsAt, { month: "long" }),
  });
}

export function describeProducts(t, products, { productIds }) {
  const count = productIds.length;
  if (count === 0) return t("promotions.wholeCart");
  if (count > MAX_NAMED_PRODUCTS) return t("promotions.productCount", { count });
  return productIds.flatMap((id) => products.get(id)?.name ?? []).join("\n");
}
