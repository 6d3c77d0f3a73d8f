import { useMemo } from "react";

import { useServices } from "../../hooks/useApp";
import { useCollection, useHistoryLoaded, useRecord } from "../../hooks/useRegister";
import { useServerQuery } from "../../hooks/useServerQuery";

/** Returns a query whose data is `{sale, refunds}`, from this device or else from the server. */
export function useSaleQuery(saleId) {
  const { api } = useServices();
  const isHistoryLoaded = useHistoryLoaded();
  const sale = useRecord("sales", saleId);
  const allRefunds = useCollection("refunds");
  const refunds = useMemo(
    () =>
      [...allRefunds.values()]
        .filter((refund) => refund.saleId === saleId)
        .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1)),
    [allRefunds, saleId],
  );
  const query = useServerQuery({
    queryKey: ["sale", saleId],
    queryFn: async () => ({
      sale: await api.sales.getSale(saleId),
      refunds: await api.sales.listRefunds(saleId),
    }),
    isEnabled: isHistoryLoaded && !sale,
  });
  return sale ? { data: { sale, refunds } } : query;
}
