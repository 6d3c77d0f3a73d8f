/** Returns a promotion's offer in a few words, such as "Buy 2 get 1". */
export function describeOffer(t, { formatMoney, formatPercent }, { type, params }) {
  const percent = formatPercent(params.discountPct ?? 0);
  switch (type) {
    case "timed_discount":
      return "specialPrice" in params
        ? t("offers.specialPrice", { price: formatMoney(params.specialPrice) })
        : t("offers.percentOff", { percent });
    case "nth_item":
      return t("offers.nthItem", { count: params.unitInterval, ordinal: true, percent });
    case "buy_x_get_y":
      return t("offers.buyXGetY", params);
    case "multi_buy":
      return "bundleQty" in params
        ? t("offers.bundle", { qty: params.bundleQty, price: formatMoney(params.bundlePrice) })
        : t("offers.minQty", { qty: params.minQty, percent });
    default:
      return t(params.isRepeatable ? "offers.repeatedSpendOff" : "offers.spendOff", {
        threshold: formatMoney(params.thresholdAmount),
        amount: formatMoney(params.discountAmount),
      });
  }
}
