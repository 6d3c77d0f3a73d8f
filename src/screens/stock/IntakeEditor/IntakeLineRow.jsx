import { useTranslation } from "react-i18next";

import Icon from "../../../components/atoms/Icon/Icon";
import Pill from "../../../components/atoms/Pill/Pill";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import {
  getIntakeLineAmount,
  getMainQty,
  listAllocations,
} from "../../../domain/stock/intakeLines";
import { findCostRise } from "../../../domain/stock/intakes";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord, useStoreSettings } from "../../../hooks/useRegister";
import { findVariantLabel } from "../parts/variantText";

/** One line of an intake. Further props override those of its ListRow. */
export default function IntakeLineRow({ line, previousCost, ...props }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent, formatQuantity } = useFormatters();
  const { isTaxIncluded } = useStoreSettings();
  const product = useRecord("products", line.productId);
  const costRise = product && findCostRise(line, product, previousCost, isTaxIncluded);

  const qty = line.qty ?? 0;
  const qtyText = line.unit ? formatQuantity(qty, line.unit) : formatNumber(qty);
  const details = [
    line.cost === null ? qtyText : `${qtyText} × ${formatMoney(line.cost)}`,
    product && line.factor > 1 && formatQuantity(getMainQty(line), product.mainUnit),
  ];
  const allocations = product ? listAllocations(line) : [];
  const variantTexts = allocations.map((allocation) => {
    const label = findVariantLabel(product, allocation.variantId);
    return allocations.length > 1 ? `${label} × ${formatNumber(allocation.qty)}` : label;
  });

  return (
    <ListRow
      leading={<Icon name="checkmark-circle" color="success" />}
      title={product?.name ?? line.name}
      subtitle={[details.filter(Boolean).join(" · "), variantTexts.join(", ")]
        .filter(Boolean)
        .join("\n")}
      value={line.cost === null ? null : formatMoney(getIntakeLineAmount(line))}
      badge={
        costRise && (
          <Pill
            tone="warning"
            icon="trending-down"
            label={t("intakes.margin", { margin: formatPercent(costRise.marginPct) })}
          />
        )
      }
      {...props}
    />
  );
}
