import { useDrawerStatus } from "@react-navigation/drawer";

import Pill from "../../../components/atoms/Pill/Pill";
import { useStockAlerts } from "../../../hooks/useStockAlerts";

/** Reads the alerts only while the drawer is open, so that a sale does not reload them. */
export default function AlertBadge() {
  return useDrawerStatus() === "open" ? <AlertCount /> : null;
}

function AlertCount() {
  const { restockByProductId, slowByProductId } = useStockAlerts();
  const count = restockByProductId.size + slowByProductId.size;
  return count > 0 ? <Pill tone="warning" label={String(count)} /> : null;
}
