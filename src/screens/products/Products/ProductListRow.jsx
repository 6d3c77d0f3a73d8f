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
function ProductListRow({ product, needsRestock, slowDays, isSelected, onLongPress, ...props }) {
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
      badge={<AlertPill product={product} needsRestock={needsRestock} slowDays={slowDays} />}
      onLongPress={onLongPress && (() => onLongPress(product))}
      {...props}
      {...checkboxProps}
    />
  );
}

function AlertPill({ product, needsRestock, slowDays }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const qty = useSyncData(({ records }) =>
    needsRestock ? getCountedStock(listActiveVariants(product), records.stockLevels) : null,
  );
  if (qty > 0) {
    return <Pill tone="warning" label={t("products.restockPill", { qty: formatNumber(qty) })} />;
  }
  if (slowDays) return <Pill tone="info" label={t("products.slowPill", { count: slowDays })} />;
  return <StockPill product={product} />;
}

export default memo(ProductListRow);
