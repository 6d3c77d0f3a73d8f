import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useNotices, useServices } from "../../hooks/useApp";
import { useIsOnline, useRegister } from "../../hooks/useRegister";
import { useServerQuery } from "../../hooks/useServerQuery";

export const REPORTS_QUERY_KEY = "reports";

/**
 * Calls `api.reports[endpoint]` with the days of `range` and `options`, and adds `fetchedAt`.
 * The last response for each preset is saved on the device and stands in while offline.
 */
export function useReportQuery(endpoint, { preset = "current", days } = {}, options = {}) {
  const { api } = useServices();
  const { storage, engine } = useRegister();
  const { showError } = useNotices();
  const isOnline = useIsOnline();
  const isSaved = preset !== "custom";
  const storageKey = ["reports", endpoint, preset, ...Object.values(options)].join("/");

  const { data, error, isFetching, refetch } = useServerQuery({
    queryKey: [REPORTS_QUERY_KEY, storageKey, days],
    async queryFn() {
      const response = await api.reports[endpoint]({ ...days, ...options });
      const report = { ...response, fetchedAt: engine.getTime() };
      if (isSaved) {
        storage.runExclusive(() => storage.writeValues({ [storageKey]: report })).catch(showError);
      }
      return report;
    },
  });
  const { data: savedData } = useQuery({
    queryKey: [storageKey],
    queryFn: () => storage.readValue(storageKey),
    enabled: isSaved && !isOnline,
  });
  const isSavedDataShown = !data && !isOnline && savedData;
  return { data: isSavedDataShown ? savedData : data, error, isFetching, refetch };
}

/** Returns one query for QueryContent, with the list of all responses and the first failure. */
export function combineQueries(...queries) {
  const responses = queries.map((query) => query.data);
  const failedQuery = queries.find((query) => query.error);
  return {
    data: responses.includes(undefined) ? undefined : responses,
    error: failedQuery?.error,
    isFetching: failedQuery?.isFetching,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** Returns `reloadReports()`, which resolves once the visible reports have their new figures. */
export function useReportReload() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [REPORTS_QUERY_KEY] });
}
