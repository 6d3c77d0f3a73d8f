import { useMemo } from "react";

import { searchMembers } from "../../domain/members";
import { filterSales } from "../../domain/saleFilters";
import { getStoreInstant, shiftDay } from "../../domain/storeTime";
import { useServices } from "../../hooks/useApp";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import {
  useCollection,
  useHistoryLoaded,
  useRegister,
  useStoreSettings,
} from "../../hooks/useRegister";
import { useToday } from "../../hooks/useToday";
import { HISTORY_DAYS } from "../../storage/historyCollection";

/**
 * Returns the sales that match the memoised `filters`, newest first: those on this device, then
 * older pages from the server.
 */
export function useSaleSearch(filters) {
  const { api } = useServices();
  const register = useRegister();
  const isHistoryLoaded = useHistoryLoaded();
  const localSales = useCollection("sales");

  const localMatches = useMemo(
    () => filterSales([...localSales.values()], filters, findMatchingIds(register, filters.search)),
    [localSales, filters, register],
  );
  const historyStart = useHistoryStart();
  const endsAt = filters.endsAt && filters.endsAt < historyStart ? filters.endsAt : historyStart;
  const { query, items, loadMore } = usePagedQuery({
    queryKey: ["sales", filters, endsAt],
    fetchPage: (offset) => api.sales.listSales({ ...filters, endsAt, offset }),
  });

  const sales = useMemo(
    () =>
      [...localMatches, ...items.filter((sale) => !localSales.has(sale.id))].sort((a, b) =>
        a.createdAt < b.createdAt ? 1 : -1,
      ),
    [localMatches, items, localSales],
  );
  const isLoading = !isHistoryLoaded || (sales.length === 0 && query.isLoading);
  return { sales, isLoading, query, loadMore };
}

/** Returns the instant from which this device holds every sale. */
function useHistoryStart() {
  const { timeZone } = useStoreSettings();
  return getStoreInstant(shiftDay(useToday(), 1 - HISTORY_DAYS), timeZone);
}

function findMatchingIds(register, search) {
  if (!search) return new Set();
  const members = searchMembers(register.getRecords().members, search);
  const product = register.findByBarcode(search)?.product;
  return new Set([...members, product].filter(Boolean).map((record) => record.id));
}
