import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/useFormatters";
import ColumnChart from "./ColumnChart";
import HeadlineCard from "./HeadlineCard";
import { formatAxisKey, formatTimeKey } from "./timeLabels";

/** Net sales over time. The best bar is highlighted until another is tapped for its amount. */
export default function SalesChartCard({ breakdown, groupBy, range }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [selectedId, setSelectedId] = useState(null);
  const { rows, totals, previousTotals } = breakdown;
  const selectedRow = rows.find((row) => row.id === selectedId);
  const bestRow = rows.reduce((best, row) => (row.netSales > best.netSales ? row : best));
  const describeRow = ({ id, netSales }) =>
    `${formatTimeKey(formatters, groupBy, id)} · ${formatters.formatMoney(netSales)}`;

  return (
    <HeadlineCard
      label={t("reports.statement.netSales")}
      detail={selectedRow && describeRow(selectedRow)}
      amount={totals.netSales}
      previousAmount={previousTotals.netSales}
      range={range}
    >
      <ColumnChart
        label={t("reports.chartLabel", { best: describeRow(bestRow) })}
        points={rows.map(({ id, netSales }) => ({
          label: formatAxisKey(formatters, groupBy, id, rows.length),
          value: netSales,
        }))}
        highlightedIndex={rows.indexOf(selectedRow ?? bestRow)}
        onSelect={(index) => setSelectedId(rows[index].id)}
      />
    </HeadlineCard>
  );
}
