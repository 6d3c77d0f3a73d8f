import { useTranslation } from "react-i18next";

import SummaryRow from "../../components/molecules/SummaryRow/SummaryRow";
import { countItems } from "../../domain/cart";
import { useFormatters } from "../../hooks/useFormatters";
import { useStoreSettings } from "../../hooks/useRegister";

/** The rows that lead from the subtotal of `totals` to the amount due. */
export default function CartSubtotals({ totals }) {
  const { t } = useTranslation();
  const { isTaxIncluded } = useStoreSettings();
  const { formatMoney } = useFormatters();
  const subtotalLabel = t("checkout.subtotal", { count: countItems(totals.cart.lines) });
  const savingKinds = [...new Set(totals.savings.map((saving) => t(`savings.${saving.kind}`)))];
  const paidAmount = totals.total - totals.exchangeCredit - totals.remainingAmount;
  const renderAmount = (label, amount, color) => (
    <SummaryRow variant="caption" color={color} label={label} value={formatMoney(amount)} />
  );

  return (
    <>
      {renderAmount(subtotalLabel, totals.subtotal, "secondary")}
      {totals.discount > 0 && renderAmount(savingKinds.join(" · "), -totals.discount, "success")}
      {totals.tax > 0 && !isTaxIncluded && renderAmount(t("receipt.tax"), totals.tax, "secondary")}
      {totals.exchangeCredit > 0 &&
        renderAmount(t("receipt.exchangeCredit"), -totals.exchangeCredit, "info")}
      {paidAmount > 0 && renderAmount(t("checkout.alreadyPaid"), -paidAmount, "info")}
    </>
  );
}
