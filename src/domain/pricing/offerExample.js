import { calculateCartTotals } from "./calculateCartTotals";
import { getGroupSize, isCountPromotion } from "./countPromotions";

const ALWAYS_ACTIVE = {
  status: "active",
  startsAt: "1970-01-01T00:00:00Z",
  endsAt: "2200-01-01T00:00:00Z",
};

/** Prices the smallest purchase of `product` at `unitPrice` that earns the offer `{type, params}`. */
export function calculateOfferExample(offer, product, unitPrice, isTaxIncluded) {
  const qty = getQualifyingQty(offer, unitPrice);
  const { subtotal, total, tax } = calculateCartTotals({
    lines: [
      {
        id: "line",
        productId: product.id,
        unitPrice,
        qty,
        factor: 1,
        weighed: product.weighed,
        taxRate: product.taxRate,
      },
    ],
    promotions: [{ ...offer, ...ALWAYS_ACTIVE, id: "offer", productIds: [product.id] }],
    now: 0,
    isTaxIncluded,
  });
  return { qty, subtotal, total, tax };
}

function getQualifyingQty(offer, unitPrice) {
  if (isCountPromotion(offer)) return getGroupSize(offer.params);
  return offer.type === "spend_off" && unitPrice > 0
    ? Math.ceil(offer.params.thresholdAmount / unitPrice)
    : 1;
}
