import { useQueryClient } from "@tanstack/react-query";

import { useServices } from "../../../hooks/useApp";
import { useServerQuery } from "../../../hooks/useServerQuery";

const QUERY_KEY = ["purchaseItems"];

/** Returns the `query` of all purchase items, and `saveItems`, where a quantity of 0 removes one. */
export function usePurchaseItems() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const query = useServerQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.intakes.listPurchaseItems(),
  });

  async function saveItems(changes) {
    queryClient.setQueryData(QUERY_KEY, await api.intakes.savePurchaseItems(changes));
  }
  return { query, saveItems };
}
