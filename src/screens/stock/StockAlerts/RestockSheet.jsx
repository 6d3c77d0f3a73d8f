import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import Divider from "../../../components/atoms/Divider/Divider";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";

/** The arithmetic behind one restock suggestion. Further props go to its Sheet. */
export default function RestockSheet({ alert, salesWindowDays, ...props }) {
  const { product, soldQty, targetQty, stockQty, suggestedQty } = alert;
  const { t } = useTranslation();
  const { formatQuantity, formatStock } = useFormatters();
  const { leadDays, coverDays } = useStoreSettings();
  const formatEstimate = (qty) =>
    formatQuantity(product.weighed ? qty : Number(qty.toFixed(1)), product.mainUnit);
  return (
    <Sheet
      title={alert.name}
      subtitle={t("alerts.explanation", { leadDays, coverDays })}
      {...props}
    >
      <Card gap="sm">
        <SummaryRow
          label={t("alerts.sold", { count: salesWindowDays })}
          value={formatEstimate(soldQty)}
        />
        <SummaryRow label={t("alerts.daily")} value={formatEstimate(soldQty / salesWindowDays)} />
        <SummaryRow
          label={t("alerts.needed", { count: leadDays + coverDays })}
          value={formatEstimate(targetQty)}
        />
        <SummaryRow label={t("alerts.onHand")} value={formatEstimate(stockQty)} />
        <SummaryRow label={t("alerts.shortfall")} value={formatEstimate(targetQty - stockQty)} />
        <Divider />
        <SummaryRow
          variant="heading"
          label={t("alerts.roundedOrder")}
          value={formatStock(product, suggestedQty)}
        />
      </Card>
    </Sheet>
  );
}
