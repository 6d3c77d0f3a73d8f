import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import AmountHero from "../../../components/molecules/AmountHero/AmountHero";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord } from "../../../hooks/useRegister";
import { describeMethods } from "../../shared/paymentMethods";
import RefundDestinations from "../../shared/RefundDestinations";

export default function SaleSummary({ sale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormatters();
  const member = useRecord("members", sale.memberId);
  const exchangeRefund = useRecord("refunds", sale.exchangeRefundId);
  const paidAmount = formatMoney(sale.total + sale.cashRounding);
  const details = [
    sale.change > 0 && t("saleComplete.paidAmount", { amount: paidAmount }),
    describeMethods(t, sale),
    t("receipt.sale", { number: sale.number }),
  ];

  return (
    <ScrollBody>
      <AmountHero
        label={t(sale.change > 0 ? "saleComplete.changeDue" : "saleComplete.paidInFull")}
        amount={sale.change > 0 ? formatMoney(sale.change) : paidAmount}
        detail={details.filter(Boolean).join(" · ")}
      />
      {exchangeRefund && <RefundDestinations refund={exchangeRefund} />}
      <Card isList>
        {member && (
          <ListRow
            icon="star-outline"
            tone="warning"
            title={t("saleComplete.pointsEarned", { name: member.name, count: sale.pointsEarned })}
            subtitle={t("saleComplete.pointsTotal", { points: formatNumber(member.points) })}
          />
        )}
        {sale.discount > 0 && (
          <ListRow
            icon="pricetag-outline"
            tone="success"
            title={t("saleComplete.saved", { amount: formatMoney(sale.discount) })}
            subtitle={sale.savings.map(({ name, kind }) => name || t(`savings.${kind}`)).join(", ")}
          />
        )}
        <ListRow
          hasChevron
          icon="receipt-outline"
          title={t("saleComplete.receipt")}
          onPress={() => navigation.navigate("SaleDetail", { saleId: sale.id })}
        />
      </Card>
    </ScrollBody>
  );
}
