import { measureManualReduction } from "../../domain/cart";
import { usePermission, useStoreSettings } from "../../hooks/useRegister";

/** Returns the cart's manual reduction if an owner still has to approve it, and otherwise 0. */
export function useUnapprovedReduction(cart, totals) {
  const isOwner = usePermission("manageStore");
  const { cashierDiscountLimitPct } = useStoreSettings();
  if (isOwner) return 0;
  const { amount, limit } = measureManualReduction(totals, cashierDiscountLimitPct);
  return amount > Math.max(limit, cart.approval?.amount ?? 0) ? amount : 0;
}
