import Screen from "../../shared/Screen";
import SaleDetailContent from "./SaleDetailContent";

export default function SaleDetailScreen({ route }) {
  return (
    <Screen>
      <SaleDetailContent saleId={route.params.saleId} />
    </Screen>
  );
}
