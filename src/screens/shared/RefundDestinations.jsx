import { useTranslation } from "react-i18next";

import Card from "../../components/atoms/Card/Card";
import ListRow from "../../components/molecules/ListRow/ListRow";
import Section from "../../components/molecules/Section/Section";
import { listRefundPayouts } from "../../domain/refunds";
import { useFormatters } from "../../hooks/useFormatters";
import { METHOD_ICONS } from "./paymentMethods";

/** Where the money of `refund` goes, apart from what an exchange keeps as credit. */
export default function RefundDestinations({ refund }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const payouts = listRefundPayouts(refund);
  if (payouts.length === 0) return null;
  return (
    <Section title={t("payment.moneyBack")}>
      <Card isList>
        {payouts.map(({ method, amount }) => (
          <ListRow
            key={method}
            icon={METHOD_ICONS[method]}
            tone="warning"
            title={t(`methods.${method}`)}
            subtitle={t(`payment.refundHints.${method}`)}
            value={formatMoney(amount)}
          />
        ))}
      </Card>
    </Section>
  );
}
