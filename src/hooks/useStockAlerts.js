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

/** Maps product ids to their variants' alerts. Empty while loading, offline or not permitted. */
export function useStockAlerts() {
  const { data } = useStockAlertsQuery();
  const isOnline = useIsOnline();
  const isPermitted = usePermission("manageStock");
  const { restock, slowMoving } = (isOnline && isPermitted && data) || NO_ALERTS;
  return useMemo(
    () => ({
      restockByProductId: groupByProductId(restock),
      slowByProductId: groupByProductId(slowMoving),
    }),
    [restock, slowMoving],
  );
}

function groupByProductId(alerts) {
  const groups = new Map();
  for (const alert of alerts) {
    groups.set(alert.productId, [...(groups.get(alert.productId) ?? []), alert]);
  }
  return groups;
}
