/** Each type's look, and its alternative sets of parameters by mode. */
export const PROMOTION_TYPES = {
  timed_discount: {
    icon: "time-outline",
    tone: "error",
    modes: { percent: ["discountPct"], price: ["specialPrice"] },
  },
  spend_off: {
    icon: "wallet-outline",
    tone: "success",
    modes: { standard: ["thresholdAmount", "discountAmount", "isRepeatable"] },
  },
  nth_item: {
    icon: "layers-outline",
    tone: "info",
    modes: { standard: ["unitInterval", "discountPct"] },
  },
  buy_x_get_y: {
    icon: "gift-outline",
    tone: "warning",
    modes: { standard: ["buyQty", "freeQty"] },
  },
  multi_buy: {
    icon: "basket-outline",
    tone: "brand",
    modes: { percent: ["minQty", "discountPct"], price: ["bundleQty", "bundlePrice"] },
  },
};

export function listParamNames({ type, mode }) {
  const { modes } = PROMOTION_TYPES[type];
  return modes.standard ?? modes[mode];
}
