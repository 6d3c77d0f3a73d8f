import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { useNotices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsOnline, useRegister } from "../../../hooks/useRegister";
import { submitOperation } from "../../../state/operations";

export default function OwnerActions({ member, onDeleted }) {
  const { t } = useTranslation();
  const register = useRegister();
  const isOnline = useIsOnline();
  const { showToast } = useNotices();
  const { formatMoney } = useFormatters();
  const paidBalance = member.balance - member.bonusBalance;
  const hasBalance = member.balance > 0;
  const values = {
    name: member.name,
    amount: formatMoney(paidBalance),
    bonus: formatMoney(member.bonusBalance),
  };
  const buildDialog = (name) => ({
    title: t(`members.${name}.title`, values),
    message: t(`members.${name}.message`, values),
    confirmLabel: t(`members.${name}.confirm`, values),
  });

  const [handlePayOut] = useConfirmedAction(buildDialog("payOut"), async () => {
    await submitOperation(register, "member.payOut", { memberId: member.id, amount: paidBalance });
    showToast(t("members.payOut.done", values));
  });
  const [handleDelete] = useConfirmedAction(buildDialog("deletion"), async () => {
    await submitOperation(register, "member.delete", { id: member.id });
    showToast(t("members.deletedTitle"));
    onDeleted();
  });
  const offlineReason = !isOnline && t("common.needsInternet");

  return (
    <Card isList>
      {hasBalance && (
        <ListRow
          icon="cash-outline"
          tone="warning"
          title={t("members.payOut.action")}
          subtitle={offlineReason}
          isDisabled={!isOnline}
          onPress={handlePayOut}
        />
      )}
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t("members.deletion.action")}
        subtitle={hasBalance ? t("errors.member_has_balance") : offlineReason}
        isDisabled={!isOnline || hasBalance}
        onPress={handleDelete}
      />
    </Card>
  );
}
