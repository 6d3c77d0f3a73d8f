import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord } from "../../../hooks/useRegister";
import MemberRow from "../../members/MemberRow";
import QueryContent from "../../shared/QueryContent";
import SaleStatusPill from "../SaleStatusPill";
import { useSaleQuery } from "../useSaleQuery";
import SaleReceipt from "./SaleReceipt";

export default function SaleDetailContent({ saleId }) {
  return (
    <QueryContent query={useSaleQuery(saleId)}>{(data) => <SaleDetails {...data} />}</QueryContent>
  );
}

function SaleDetails({ sale, refunds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDateTime } = useFormatters();
  const member = useRecord("members", sale.memberId);

  function renderRefund(refund) {
    const isActive = refund.status === "active";
    return (
      <ListRow
        key={refund.id}
        hasChevron
        icon={isActive ? "arrow-undo-outline" : "ban"}
        tone={isActive ? "info" : "error"}
        title={t(refund.exchangeSaleId ? "refunds.exchange" : `refunds.statuses.${refund.status}`)}
        subtitle={formatDateTime(refund.createdAt)}
        value={formatMoney(-refund.amount - refund.cashRounding)}
        valueColor={isActive ? "text" : "secondary"}
        onPress={() =>
          navigation.navigate("RefundDetail", { saleId: sale.id, refundId: refund.id })
        }
      />
    );
  }

  return (
    <>
      <ScrollBody>
        <Card isList>
          <ListRow
            icon="receipt-outline"
            title={t("receipt.sale", { number: sale.number })}
            subtitle={formatDateTime(sale.createdAt)}
            value={formatMoney(sale.total)}
            badge={<SaleStatusPill sale={sale} />}
          />
          {member && (
            <MemberRow
              member={member}
              onPress={(memberId) => navigation.navigate("MemberDetail", { memberId })}
            />
          )}
          {refunds.map(renderRefund)}
        </Card>
        <SaleReceipt sale={sale} />
      </ScrollBody>
      {sale.status !== "refunded" && (
        <FooterBar>
          <Button
            icon="arrow-undo-outline"
            label={t("refunds.refundOrExchange")}
            onPress={() => navigation.navigate("Refund", { saleId: sale.id })}
          />
        </FooterBar>
      )}
    </>
  );
}
