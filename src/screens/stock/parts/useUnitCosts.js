import { keepPreviousData } from "@tanstack/react-query";
import { useMemo } from "react";

import { useServices } from "../../../hooks/useApp";
import { useServerQuery } from "../../../hooks/useServerQuery";

/** Returns a map from product id to cost per main unit. It is empty offline. */
export function useUnitCosts(items) {
  const { api } = useServices();
  const productIds = [...new Set(items.map((item) => item.productId).filter(Boolean))].sort();
  const { data } = useServerQuery({
    queryKey: ["unitCosts", productIds],
    queryFn: () => api.products.listCosts(productIds),
    isEnabled: productIds.length > 0,
    placeholderData: keepPreviousData,
  });
  return useMemo(() => new Map(data?.map(({ id, cost }) => [id, cost])), [data]);
}
