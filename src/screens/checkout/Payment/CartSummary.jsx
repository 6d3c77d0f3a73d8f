import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import CardList from "../../../components/molecules/CardList/CardList";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { useFormatters } from "../../../hooks/useFormatters";
import CartSubtotals from "../CartSubtotals";

/** The read-only cart beside the keypad on a wide layout. */
export default function CartSummary({ totals }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatters();
  const renderLine = (line) => (
    <ListRow
      title={line.name}
      subtitle={`${formatQuantity(line.qty, line.unit)} × ${formatMoney(line.unitPrice)}`}
      value={formatMoney(line.amount - line.lineDiscount)}
    />
  );

  return (
    <>
      <Toolbar>
        <AppText variant="heading" role="heading" aria-level={2} numberOfLines={1}>
          {totals.member?.name ?? t("payment.thisSale")}
        </AppText>
      </Toolbar>
      <CardList items={totals.lines} renderRow={renderLine} />
      <FooterBar>
        <CartSubtotals totals={totals} />
        <SummaryRow
          variant="heading"
          label={t("payment.toPay")}
          value={formatMoney(totals.remainingAmount)}
        />
      </FooterBar>
    </>
  );
}
