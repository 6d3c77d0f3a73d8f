import { useSaleQuery } from "../../sales/useSaleQuery";
import QueryContent from "../../shared/QueryContent";
import Screen from "../../shared/Screen";
import RefundForm from "./RefundForm";

export default function RefundScreen({ route }) {
  const query = useSaleQuery(route.params.saleId);
  return (
    <Screen>
      <QueryContent query={query}>{({ sale }) => <RefundForm sale={sale} />}</QueryContent>
    </Screen>
  );
}
