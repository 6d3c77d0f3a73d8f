import { useState } from "react";

import Card from "../../../components/atoms/Card/Card";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { getTimeGrouping } from "../../../domain/reports";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { BREAKDOWNS, describeFigures, formatFigure } from "../breakdowns";
import Caption from "../parts/Caption";
import ReportBody from "../parts/ReportBody";
import SalesChartCard from "../parts/SalesChartCard";
import { formatTimeKey } from "../parts/timeLabels";
import { useReportQuery } from "../reportQueries";

export default function TimeReport({ range }) {
  const context = useLayoutContext();
  const { t, formatters } = context;
  const [isHourly, setIsHourly] = useState(false);
  const rangeGrouping = getTimeGrouping(range.days);
  const groupBy = isHourly ? "hour" : rangeGrouping;
  const query = useReportQuery("getBreakdown", range, { groupBy });

  const groupingChips = rangeGrouping !== "hour" && (
    <ChipRow
      options={[rangeGrouping, "hour"].map((value) => ({ value, label: t(`reports.by.${value}`) }))}
      value={groupBy}
      onChange={(value) => setIsHourly(value === "hour")}
    />
  );

  function renderRows(rows) {
    if (rows.length === 0) return <Caption text={t("reports.noSales")} />;
    return (
      <Card isList>
        {rows.map((row) => (
          <ListRow
            key={row.id}
            title={formatTimeKey(formatters, groupBy, row.id)}
            subtitle={describeFigures(context, row, BREAKDOWNS.time.details)}
            value={formatFigure(context, row, BREAKDOWNS.time.figure)}
          />
        ))}
      </Card>
    );
  }

  return (
    <ReportBody
      queries={[query]}
      exportQuery={{ report: groupBy, ...range.days }}
      header={groupingChips}
    >
      {(breakdown) => (
        <>
          <SalesChartCard breakdown={breakdown} groupBy={groupBy} range={range} />
          {renderRows(breakdown.rows.filter((row) => row.saleCount > 0 || row.refundAmount > 0))}
        </>
      )}
    </ReportBody>
  );
}
