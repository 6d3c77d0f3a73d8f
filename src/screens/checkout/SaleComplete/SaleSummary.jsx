import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import AmountHero from "../../../components/molecules/AmountHero/AmountHero";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { sumAmounts } from "../../../domain/money";
import { listRefundPayouts } from "../../../domain/refunds";
import { useFormatters } from "../../../hooks/useFormatters";
import { useDevice, useReceiptStatus } from "../../../hooks/useHardware";
import { useRecord } from "../../../hooks/useRegister";
import ReceiptActions from "../../hardware/ReceiptActions";
import StatusPill from "../../hardware/StatusPill";
import { useSaleReceipt } from "../../hardware/useSaleReceipt";
import { describeMethods } from "../../shared/paymentMethods";
import RefundDestinations from "../../shared/RefundDestinations";

export default function SaleSummary({ sale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormatters();
  const member = useRecord("members", sale.memberId);
  const exchangeRefund = useRecord("refunds", sale.exchangeRefundId);
  const printer = useDevice("receipt");
  const receipt = useSaleReceipt(sale, member);
  const receiptStatus = useReceiptStatus(sale.id);
  const paidAmount = formatMoney(sale.total + sale.cashRounding);
  const outcome = getOutcome(sale, exchangeRefund);
  const details = [
    sale.change > 0 && t("saleComplete.paidAmount", { amount: paidAmount }),
    describeMethods(t, sale),
    receipt.title,
  ];

  return (
    <ScrollBody>
      <AmountHero
        label={t(outcome.labelKey)}
        amount={formatMoney(outcome.amount)}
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
          icon={printer ? "print-outline" : "receipt-outline"}
          title={t("saleComplete.receipt")}
          subtitle={printer?.name}
          badge={printer && <StatusPill status={receiptStatus} />}
          onPress={() => navigation.navigate("SaleDetail", { saleId: sale.id })}
        />
      </Card>
      <ReceiptActions {...receipt} isReprint={receiptStatus !== "notPrinted"} />
    </ScrollBody>
  );
}

/** Returns what the cashier has to hand back, or else what was paid. */
function getOutcome(sale, exchangeRefund) {
  const payouts = exchangeRefund ? listRefundPayouts(exchangeRefund) : [];
  const payoutAmount = sumAmounts(payouts, (payout) => payout.amount);
  if (payoutAmount > 0) return { labelKey: "saleComplete.giveBack", amount: payoutAmount };
  if (sale.change > 0) return { labelKey: "saleComplete.changeDue", amount: sale.change };
  return { labelKey: "saleComplete.paidInFull", amount: sale.total + sale.cashRounding };
}
