import { useTranslation } from "react-i18next";

import { useAction } from "../../../../hooks/useAction";
import { useNotices } from "../../../../hooks/useApp";
import { useRegister } from "../../../../hooks/useRegister";
import { discardCart } from "../../../../state/tenders";

export function useDiscardCart() {
  const { t } = useTranslation();
  const register = useRegister();
  const { requestConfirmation } = useNotices();
  const [handleDiscard] = useAction(async (cart) => {
    const isConfirmed = await requestConfirmation({
      title: t("checkout.clearTitle"),
      message: t(cart.tenders.length > 0 ? "checkout.clearPaidMessage" : "checkout.clearMessage"),
      confirmLabel: t("checkout.confirmClear"),
      isDestructive: true,
    });
    if (isConfirmed) await discardCart(register, cart);
  });
  return handleDiscard;
}
