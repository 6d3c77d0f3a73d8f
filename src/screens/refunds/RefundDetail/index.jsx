import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import AmountHero from "../../../components/molecules/AmountHero/AmountHero";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePermission } from "../../../hooks/useRegister";
import RefundSlip from "../../hardware/RefundSlip";
import { useSaleQuery } from "../../sales/useSaleQuery";
import QueryContent from "../../shared/QueryContent";
import RefundDestinations from "../../shared/RefundDestinations";
import Screen from "../../shared/Screen";
import VoidAction from "./VoidAction";

export default function RefundDetailScreen({ navigation, route }) {
  const { saleId, refundId } = route.params;
  const { t } = useTranslation();
  const query = useSaleQuery(saleId);
  return (
    <Screen footer={<Button label={t("common.done")} onPress={navigation.goBack} />}>
      <QueryContent query={query}>
        {({ sale, refunds }) => (
          <RefundDetails sale={sale} refund={refunds.find(({ id }) => id === refundId)} />
        )}
      </QueryContent>
    </Screen>
  );
}

function RefundDetails({ sale, refund }) {
  const { t } = useTranslation();
  const isOwner = usePermission("manageStore");
  const { formatMoney, formatDateTime } = useFormatters();
  if (!refund) return <EmptyState icon="search-outline" title={t("errors.not_found")} />;
  const isActive = refund.status === "active";
  const reason = t([`refunds.reasons.${refund.reason}`, "refunds.reasons.other"]);

  return (
    <ScrollBody>
      <AmountHero
        icon={isActive ? "arrow-undo" : "ban"}
        tone={isActive ? "info" : "error"}
        label={t(`refunds.statuses.${refund.status}`)}
        amount={formatMoney(refund.amount + refund.cashRounding)}
        detail={`${reason} · ${formatDateTime(refund.voidedAt ?? refund.createdAt)}`}
      />
      {isActive && <RefundDestinations refund={refund} />}
      {isActive && isOwner && <VoidAction refund={refund} />}
      <RefundSlip refund={refund} sale={sale} />
    </ScrollBody>
  );
}
