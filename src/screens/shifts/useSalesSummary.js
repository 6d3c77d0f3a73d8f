import { useMemo } from "react";

import { useCollection, useHistoryLoaded, useRegister } from "../../hooks/useRegister";
import { getSalesSummary } from "../../state/shifts";

/** Returns a closed shift's stored summary or an open one's running summary, or else null. */
export function useSalesSummary(shift) {
  const register = useRegister();
  const isHistoryLoaded = useHistoryLoaded();
  const sales = useCollection("sales");
  const refunds = useCollection("refunds");
  return useMemo(() => {
    if (shift.closedAt) return shift.salesSummary;
    return isHistoryLoaded ? getSalesSummary(register, shift, { sales, refunds }) : null;
  }, [register, shift, isHistoryLoaded, sales, refunds]);
}
