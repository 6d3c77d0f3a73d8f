import { memo } from "react";
import { useTranslation } from "react-i18next";

import Icon from "../../../components/atoms/Icon/Icon";
import Pill from "../../../components/atoms/Pill/Pill";
import { getCountedStock, listActiveVariants } from "../../../domain/products";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSyncData } from "../../../hooks/useRegister";
import ProductRow from "../../shared/ProductRow";
import StockPill from "../../shared/StockPill";

/** A checkbox when `isSelected` is given. Both handlers receive the product. */
function ProductListRow({ product, restockAlerts, slowAlerts, isSelected, onLongPress, ...props }) {
  const checkboxProps = isSelected !== undefined && {
    role: "checkbox",
    "aria-checked": isSelected,
    isHighlighted: isSelected,
    leading: (
      <Icon
        size={26}
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        color={isSelected ? "brand" : "secondary"}
      />
    ),
  };
  return (
    <ProductRow
      product={product}
      badge={<AlertPill product={product} restockAlerts={restockAlerts} slowAlerts={slowAlerts} />}
      onLongPress={onLongPress && (() => onLongPress(product))}
      {...props}
      {...checkboxProps}
    />
  );
}

/** An alert on only some of the variants says how many, since the others sell and are in stock. */
function AlertPill({ product, restockAlerts = [], slowAlerts = [] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const variants = listActiveVariants(product);
  const qty = useSyncData(({ records }) =>
    restockAlerts.length > 0 ? getCountedStock(variants, records.stockLevels) : null,
  );
  const isPartial = (alerts) => alerts.length > 0 && alerts.length < variants.length;
  const describePart = (key, alerts) =>
    t(key, { alertCount: alerts.length, variantCount: variants.length });

  if (isPartial(restockAlerts)) {
    return (
      <Pill tone="warning" label={describePart("products.partlyRestockPill", restockAlerts)} />
    );
  }
  if (qty > 0) {
    return <Pill tone="warning" label={t("products.restockPill", { qty: formatNumber(qty) })} />;
  }
  if (isPartial(slowAlerts)) {
    return <Pill tone="info" label={describePart("products.partlySlowPill", slowAlerts)} />;
  }
  if (slowAlerts.length > 0) {
    const count = Math.min(...slowAlerts.map((alert) => alert.idleDays));
    return <Pill tone="info" label={t("products.slowPill", { count })} />;
  }
  return <StockPill product={product} />;
}

export default memo(ProductListRow);
