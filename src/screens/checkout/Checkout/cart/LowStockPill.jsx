import { useTranslation } from "react-i18next";

import Pill from "../../../../components/atoms/Pill/Pill";
import { sumVariantQty } from "../../../../domain/cart";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useCartState, useRecord } from "../../../../hooks/useRegister";

/** Warns when the cart would take the counted stock of the line's variant below zero. */
export default function LowStockPill({ line }) {
  const { t } = useTranslation();
  const { formatNumber, formatStock } = useFormatters();
  const product = useRecord("products", line.productId);
  const level = useRecord("stockLevels", line.variantId);
  const cartQty = useCartState(({ cart }) => sumVariantQty(cart.lines, line.variantId));
  if (!level?.firstStockedAt || cartQty <= level.qty) return null;
  const key = level.qty > 0 ? "checkout.onlyInStock" : "checkout.noneInStock";
  return (
    <Pill
      tone="warning"
      icon="warning"
      label={t(key, {
        qty: line.factor > 1 && product ? formatStock(product, level.qty) : formatNumber(level.qty),
      })}
    />
  );
}
