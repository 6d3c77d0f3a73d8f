import { useEffect, useEffectEvent } from "react";

import { useAction } from "../../../hooks/useAction";
import { useRegister } from "../../../hooks/useRegister";
import { useRegisterAction } from "../../../hooks/useRegisterAction";
import { CHARGE_POLL_INTERVAL_MS } from "../../../state/charges";
import { completeSale } from "../../../state/completeSale";
import { refreshTender } from "../../../state/tenders";

/** Polls and returns the cart's pending charge, and completes the sale that a charge has paid. */
export function useChargeProgress(cart, totals) {
  const register = useRegister();
  const finishSale = useRegisterAction(completeSale);
  const pendingTender = cart.tenders.find((tender) => tender.status === "pending");
  const [refreshPendingTender] = useAction(() => refreshTender(register, cart.id, pendingTender));
  const pollTender = useEffectEvent(refreshPendingTender);

  useEffect(() => {
    if (!pendingTender) return undefined;
    const timer = setInterval(() => pollTender(), CHARGE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [pendingTender]);

  const isPaidByCode =
    totals.remainingAmount === 0 && !pendingTender && cart.tenders.at(-1)?.method === "code";
  const finishPaidSale = useEffectEvent(() => !cart.pendingOperationId && finishSale(totals));
  useEffect(() => {
    if (isPaidByCode) finishPaidSale();
  }, [isPaidByCode]);

  return pendingTender;
}
