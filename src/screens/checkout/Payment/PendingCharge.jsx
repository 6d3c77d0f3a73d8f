import { useTranslation } from "react-i18next";

import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { cancelTender } from "../../../state/tenders";

export default function PendingCharge({ cart, tender }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { formatMoney } = useFormatters();
  const [handleCancel, isCancelling] = useAction(() => cancelTender(register, cart, tender));

  return (
    <EmptyState
      icon="qr-code-outline"
      title={t("payment.chargingTitle", { amount: formatMoney(tender.amount) })}
      message={t("payment.chargingMessage")}
      action={{ label: t("payment.cancelCharge"), isBusy: isCancelling, onPress: handleCancel }}
    />
  );
}
