import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";

import Banner from "../../../components/molecules/Banner/Banner";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { shareFile } from "../../../hardware/files/shareFile";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsOnline } from "../../../hooks/useRegister";
import OnlineButton from "../../imports/OnlineButton";
import QueryContent from "../../shared/QueryContent";
import { combineQueries, useReportReload } from "../reportQueries";
import ReportSkeleton from "./ReportSkeleton";

/**
 * Scrolls `children(...responses)` once all `queries` have one, and dates figures that are stale.
 * `exportQuery` holds the parameters of the report's xlsx download.
 */
export default function ReportBody({ queries, exportQuery, header, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const [handleRefresh, isRefreshing] = useAction(useReportReload());
  const query = combineQueries(...queries);
  const isStale = !isOnline || Boolean(query.error);

  function renderResponses(responses) {
    const time = formatDateTime(Math.min(...responses.map((response) => response.fetchedAt)));
    return (
      <>
        {isStale && (
          <Banner
            tone="info"
            icon="time-outline"
            message={t("reports.figuresFrom", { time })}
            action={isOnline && { label: t("common.retry"), onPress: handleRefresh }}
          />
        )}
        {children(...responses)}
        {exportQuery && <ExportButton query={exportQuery} />}
      </>
    );
  }

  return (
    <ScrollBody
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}
    >
      {header}
      <QueryContent query={query} skeleton={<ReportSkeleton />}>
        {renderResponses}
      </QueryContent>
    </ScrollBody>
  );
}

function ExportButton({ query }) {
  const { t, i18n } = useTranslation();
  const { api } = useServices();
  const [handleExport, isExporting] = useAction(async () => {
    const content = await api.reports.downloadReport({ ...query, language: i18n.language });
    await shareFile(`${query.report}-report-${query.firstDay}-${query.lastDay}.xlsx`, content);
  });
  return (
    <OnlineButton
      isCompact
      variant="secondary"
      icon="share-outline"
      label={t("reports.export")}
      isBusy={isExporting}
      onPress={handleExport}
    />
  );
}
