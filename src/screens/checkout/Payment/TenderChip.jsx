import { useTranslation } from "react-i18next";

import Chip from "../../../components/atoms/Chip/Chip";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { cancelTender } from "../../../state/tenders";

/** A part payment of `cart`. A press removes it after a confirmation. */
export default function TenderChip({ cart, tender }) {
  const { t } = useTranslation();
  const register = useRegister();
  const amount = useFormatters().formatMoney(tender.amount);
  const label = t("payment.taken", { method: t(`methods.${tender.method}`), amount });
  const dialog = {
    title: t("payment.removeTitle"),
    message: t(`payment.removeMessages.${tender.method}`, { amount }),
    confirmLabel: t("common.remove"),
  };
  const [handleRemove] = useConfirmedAction(dialog, () => cancelTender(register, cart, tender));

  return (
    <Chip
      icon="close-circle"
      label={label}
      aria-label={t("payment.removeTender", { payment: label })}
      onPress={handleRemove}
    />
  );
}
