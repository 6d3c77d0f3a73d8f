import { QueryClient } from "@tanstack/react-query";

import { selectIsOnline } from "./selectors";

export function createQueryClient() {
  // The sync cycle decides whether the server is reachable, and screens offer their own Retry.
  return new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: "always" } } });
}

/** Reloads server reads after a reconnect, and once this register's changes have been applied. */
export function watchServerQueries({ app, data, status, socket, queryClient }) {
  // The next staff member must not inherit the previous one's cached reads or socket rooms.
  const unsubscribeSession = app.session.subscribe(({ session }, previous) => {
    if (!session || session.staffId === previous.session?.staffId) return;
    queryClient.clear();
    socket.disconnect();
    socket.connect();
  });
  const unsubscribeData = data.subscribe((current, previous) => {
    if (current.outbox.length < previous.outbox.length) queryClient.invalidateQueries();
  });
  const unsubscribeStatus = status.subscribe((current, previous) => {
    if (selectIsOnline(current) && !selectIsOnline(previous)) queryClient.invalidateQueries();
  });
  return () => {
    unsubscribeSession();
    unsubscribeData();
    unsubscribeStatus();
    queryClient.clear();
  };
}
