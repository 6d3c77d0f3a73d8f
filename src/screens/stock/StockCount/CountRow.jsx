import { useTranslation } from "react-i18next";

import Pill from "../../../components/atoms/Pill/Pill";
import { getCountDifference } from "../../../domain/stock/counts";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection } from "../../../hooks/useRegister";
import VariantRow from "../parts/VariantRow";

/** One counted variant. Further props override those of its ListRow. */
export default function CountRow({ item, ...props }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const difference = getCountDifference(item, useCollection("stockLevels"));
  const formatQty = (qty) => formatQuantity(qty, item.product.mainUnit);
  return (
    <VariantRow
      product={item.product}
      variantId={item.id}
      subtitle={difference !== null && t("counts.expected", { qty: formatQty(item.expectedQty) })}
      value={formatQty(item.qty)}
      badge={<DifferencePill difference={difference} />}
      {...props}
    />
  );
}

function DifferencePill({ difference }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (difference === null) return <Pill tone="secondary" label={t("records.reasons.opening")} />;
  if (difference === 0) return <Pill tone="success" label={t("counts.matches")} />;
  const qty = formatNumber(Math.abs(difference));
  if (difference > 0) return <Pill tone="info" label={t("counts.over", { qty })} />;
  return <Pill tone="error" label={t("counts.short", { qty })} />;
}
