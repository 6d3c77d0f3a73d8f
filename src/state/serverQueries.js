import { QueryClient } from "@tanstack/react-query";

import { selectIsOnline } from "./selectors";

export function createQueryClient() {
  // The sync cycle decides whether the server is reachable, and screens offer their own Retry.
  return new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: "always" } } });
}

/** Reloads server reads after a reconnect, and once this register's changes have been applied. */
export function watchServerQueries({ data, status, queryClient }) {
  const unsubscribeData = data.subscribe((current, previous) => {
    if (current.outbox.length < previous.outbox.length) queryClient.invalidateQueries();
  });
  const unsubscribeStatus = status.subscribe((current, previous) => {
    if (selectIsOnline(current) && !selectIsOnline(previous)) queryClient.invalidateQueries();
  });
  return () => {
    unsubscribeData();
    unsubscribeStatus();
    queryClient.clear();
  };
}
