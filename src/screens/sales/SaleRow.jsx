import { memo } from "react";
import { useTranslation } from "react-i18next";

import ListRow from "../../components/molecules/ListRow/ListRow";
import { countItems } from "../../domain/cart";
import { useFormatters } from "../../hooks/useFormatters";
import { describeMethods, METHOD_ICONS } from "../shared/paymentMethods";
import SaleStatusPill from "./SaleStatusPill";

/** `onPress` receives the sale's id. */
function SaleRow({ sale, hasDate = false, isHighlighted, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime, formatDate } = useFormatters();
  const method = sale.payments[0]?.method ?? "cash";
  const details = [
    hasDate ? formatDate(sale.createdAt) : formatTime(sale.createdAt),
    t("common.itemCount", { count: countItems(sale.lines) }),
    !hasDate && describeMethods(t, sale),
  ];
  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      tone={method === "cash" ? "success" : "brand"}
      title={sale.number}
      subtitle={details.filter(Boolean).join(" · ")}
      value={formatMoney(sale.total)}
      badge={<SaleStatusPill sale={sale} />}
      isHighlighted={isHighlighted}
      onPress={() => onPress(sale.id)}
    />
  );
}

export default memo(SaleRow);
