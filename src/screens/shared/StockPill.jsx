import { useTranslation } from "react-i18next";

import Pill from "../../components/atoms/Pill/Pill";
import { getCountedStock, listActiveVariants } from "../../domain/products";
import { listActiveUnits } from "../../domain/units";
import { useFormatters } from "../../hooks/useFormatters";
import { useSyncData } from "../../hooks/useRegister";

/** The stock of one `variant`, or of the whole `product`. */
export default function StockPill({ product, variant }) {
  const { t } = useTranslation();
  const { formatStock, formatNumber } = useFormatters();
  const variants = variant ? [variant] : listActiveVariants(product);
  const qty = useSyncData((data) => getCountedStock(variants, data.records.stockLevels));

  if (qty === null) return <Pill tone="secondary" label={t("stock.notCounted")} />;
  if (qty === 0) return <Pill tone="error" label={t("stock.outOfStock")} />;
  const hasUnits = qty < 0 || product.weighed || listActiveUnits(product).length > 0;
  const label = hasUnits
    ? formatStock(product, qty)
    : t("stock.inStock", { qty: formatNumber(qty) });
  return <Pill tone={qty < 0 ? "error" : "success"} label={label} />;
}
