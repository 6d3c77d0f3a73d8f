import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useCanQuery } from "./useServerQuery";

const PAGE_SIZE = 50;

/** Reads a server list of 50-row pages through `fetchPage(offset)`, while online. */
export function usePagedQuery({ queryKey, fetchPage, isEnabled = true }) {
  const canQuery = useCanQuery();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    enabled: canQuery && isEnabled,
  });
  const items = useMemo(() => {
    // A row inserted between two requests shifts an earlier row onto the next page.
    const rows = query.data?.pages.flat() ?? [];
    return [...new Map(rows.map((row) => [row.id, row])).values()];
  }, [query.data]);

  function loadMore() {
    if (canQuery && query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }
  return { query, items, loadMore };
}
