import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { describeOffer } from "../i18n/promotionText";
import { priceCart } from "../state/cartTotals";
import { useFormatters } from "./useFormatters";
import { usePromotionClock } from "./usePromotionClock";
import { useCollection, useRecord, useStoreSettings } from "./useRegister";

/** Returns the live totals of `cart`, with a `name` on each saving for the receipt. */
export function useCartTotals(cart) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const store = useStoreSettings();
  const member = useRecord("members", cart.memberId);
  const memberLevels = useCollection("memberLevels");
  const { promotions, now } = usePromotionClock();

  return useMemo(() => {
    const totals = priceCart({ cart, store, member, memberLevels, promotions, now });
    function getSavingName({ kind, promoId }) {
      if (kind === "promotion") return describeOffer(t, formatters, promotions.get(promoId));
      if (kind === "member") return totals.level.name;
      return kind === "manual" ? cart.manualDiscount.reason : "";
    }
    const savings = totals.savings.map((saving) => ({ ...saving, name: getSavingName(saving) }));
    return { ...totals, savings };
  }, [cart, store, member, memberLevels, promotions, now, t, formatters]);
}
