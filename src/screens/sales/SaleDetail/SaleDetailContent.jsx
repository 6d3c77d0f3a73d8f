import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useFormatters } from "../../../hooks/useFormatters";
import QueryContent from "../../shared/QueryContent";
import SaleStatusPill from "../SaleStatusPill";
import { useSaleQuery } from "../useSaleQuery";
import SaleReceipt from "./SaleReceipt";

export default function SaleDetailContent({ saleId }) {
  return (
    <QueryContent query={useSaleQuery(saleId)}>{(data) => <SaleDetails {...data} />}</QueryContent>
  );
}

function SaleDetails({ sale }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  return (
    <ScrollBody>
      <Card isList>
        <ListRow
          icon="receipt-outline"
          title={t("receipt.sale", { number: sale.number })}
          subtitle={formatDateTime(sale.createdAt)}
          value={formatMoney(sale.total)}
          badge={<SaleStatusPill sale={sale} />}
        />
      </Card>
      <SaleReceipt sale={sale} />
    </ScrollBody>
  );
}
