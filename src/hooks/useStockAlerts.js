import { useMemo } from "react";

import { useServices } from "./useApp";
import { useIsOnline, usePermission } from "./useRegister";
import { useServerQuery } from "./useServerQuery";

const NO_ALERTS = { restock: [], slowMoving: [] };

/** Reads the alerts of every variant from the server. */
export function useStockAlertsQuery() {
  const { api } = useServices();
  return useServerQuery({
    queryKey: ["stockAlerts"],
    queryFn: () => api.alerts.getStockAlerts(),
    isEnabled: usePermission("manageStock"),
  });
}

/** Returns the alerts by product. Both are empty while loading, offline or without permission. */
export function useStockAlerts() {
  const { data } = useStockAlertsQuery();
  const isOnline = useIsOnline();
  const isPermitted = usePermission("manageStock");
  const { restock, slowMoving } = (isOnline && isPermitted && data) || NO_ALERTS;
  return useMemo(
    () => ({
      restockProductIds: new Set(restock.map((alert) => alert.productId)),
      slowDaysByProductId: new Map(slowMoving.map((alert) => [alert.productId, alert.idleDays])),
    }),
    [restock, slowMoving],
  );
}
