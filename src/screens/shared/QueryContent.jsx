import ErrorState from "../../components/molecules/ErrorState/ErrorState";
import SkeletonList from "../../components/molecules/SkeletonList/SkeletonList";
import { useIsOnline, useRegister } from "../../hooks/useRegister";

/** Renders `children(data)` of a react-query `query`, or its offline, error or loading state. */
export default function QueryContent({ query, skeleton = <SkeletonList />, children }) {
  const { engine } = useRegister();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline)
    return <ErrorState error={{ code: "network_error" }} onRetry={engine.requestSync} />;
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
