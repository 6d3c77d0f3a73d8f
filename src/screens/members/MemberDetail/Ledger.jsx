import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import SkeletonList from "../../../components/molecules/SkeletonList/SkeletonList";
import { useNotices, useServices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useIsOnline, usePermission, useRegister } from "../../../hooks/useRegister";
import { submitOperation } from "../../../state/operations";
import QueryContent from "../../shared/QueryContent";

/** `name` is "balance" or "points". */
export default function Ledger({ name, memberId }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOwner = usePermission("manageStore");
  const { formatMoney, formatNumber, formatDateTime } = useFormatters();
  const isBalance = name === "balance";
  const { query, items, loadMore } = usePagedQuery({
    queryKey: ["memberLedger", name, memberId],
    fetchPage: (offset) =>
      (isBalance ? api.members.listBalanceTxns : api.members.listPointsTxns)(memberId, offset),
  });
  const reversedIds = items.filter((txn) => txn.kind === "reversal").map((txn) => txn.refId);

  function renderTxn(txn) {
    const change = isBalance ? txn.amount : txn.points;
    const magnitude = (isBalance ? formatMoney : formatNumber)(Math.abs(change));
    const isReversible = isOwner && txn.kind === "topup" && !reversedIds.includes(txn.refId);
    return (
      <ListRow
        key={txn.id}
        title={t(`members.txnKinds.${txn.kind}`)}
        subtitle={formatDateTime(txn.occurredAt)}
        value={`${change < 0 ? "−" : "+"}${magnitude}`}
        valueColor={change > 0 ? "success" : "text"}
        trailing={isReversible && <ReverseButton txn={txn} />}
      />
    );
  }

  return (
    <QueryContent query={query} skeleton={<SkeletonList rowCount={3} padding="none" />}>
      {() => (
        <Card isList>
          {items.length === 0 && <ListRow icon="time-outline" title={t("members.noActivity")} />}
          {items.map(renderTxn)}
          {query.hasNextPage && (
            <Button
              variant="plain"
              isCompact
              label={t("common.showMore")}
              isBusy={query.isFetching}
              onPress={loadMore}
            />
          )}
        </Card>
      )}
    </QueryContent>
  );
}

function ReverseButton({ txn }) {
  const { t } = useTranslation();
  const register = useRegister();
  const isOnline = useIsOnline();
  const { showToast } = useNotices();
  const amount = useFormatters().formatMoney(txn.amount);
  const confirmLabel = t("members.reverseTopUp");
  const dialog = {
    title: t("members.reverseTitle"),
    message: t("members.reverseMessage", { amount }),
    confirmLabel,
  };
  const [handleReverse] = useConfirmedAction(dialog, async () => {
    await submitOperation(register, "topUp.reverse", { id: txn.refId });
    showToast(t("members.txnKinds.reversal"));
  });
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={confirmLabel}
      isDisabled={!isOnline}
      onPress={handleReverse}
    />
  );
}
