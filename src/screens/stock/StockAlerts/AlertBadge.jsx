import Pill from "../../../components/atoms/Pill/Pill";
import { useStockAlerts } from "../../../hooks/useStockAlerts";

export default function AlertBadge() {
  const { restockProductIds, slowDaysByProductId } = useStockAlerts();
  const count = restockProductIds.size + slowDaysByProductId.size;
  return count > 0 ? <Pill tone="warning" label={String(count)} /> : null;
}
