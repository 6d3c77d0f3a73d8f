import { useTranslation } from "react-i18next";

import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import { useIsOnline } from "../../hooks/useRegister";
import QueryContent from "../shared/QueryContent";
import GeneratingState from "./GeneratingState";

/** A QueryContent that shows `progressMessage`, and tells a timeout from being offline. */
export default function GeneratedContent({ query, progressMessage, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && query.error?.code === "timeout" && !query.isFetching) {
    return (
      <EmptyState
        icon="hourglass-outline"
        tone="warning"
        title={t("posters.timeoutTitle")}
        message={t("posters.timeoutMessage")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: query.refetch }}
      />
    );
  }
  return (
    <QueryContent query={query} skeleton={<GeneratingState message={progressMessage} />}>
      {children}
    </QueryContent>
  );
}
