import { useTranslation } from "react-i18next";

import { prorateAmount } from "../../../domain/money";
import { getTimeGrouping } from "../../../domain/reports";
import { useFormatters } from "../../../hooks/useFormatters";
import BreakEvenCard from "../parts/BreakEvenCard";
import ReportBody from "../parts/ReportBody";
import SalesChartCard from "../parts/SalesChartCard";
import StatRow from "../parts/StatRow";
import UncostedBanner from "../parts/UncostedBanner";
import { useReportQuery } from "../reportQueries";
import BestSellers from "./BestSellers";
import ReportMenu from "./ReportMenu";

export default function Overview({ range, selectedName, onOpenReport }) {
  const { t } = useTranslation();
  const { formatMoney, formatWholeMoney, formatNumber } = useFormatters();
  const groupBy = getTimeGrouping(range.days);
  const queries = [
    useReportQuery("getBreakdown", range, { groupBy }),
    useReportQuery("getProfit", range),
    useReportQuery("getBreakEven"),
    useReportQuery("getBreakdown", range, { groupBy: "product", sortBy: "netSales" }),
  ];

  return (
    <ReportBody queries={queries}>
      {(sales, { totals: profit }, breakEven, products) => (
        <>
          <SalesChartCard breakdown={sales} groupBy={groupBy} range={range} />
          <StatRow
            stats={[
              {
                label: t("reports.statement.grossProfit"),
                value: formatWholeMoney(profit.grossProfit),
                color: profit.grossProfit < 0 ? "error" : "text",
              },
              { label: t("reports.saleCount"), value: formatNumber(sales.totals.saleCount) },
              {
                label: t("reports.averageSale"),
                value: formatMoney(prorateAmount(profit.salesAmount, 1, sales.totals.saleCount)),
              },
            ]}
          />
          <BreakEvenCard breakEven={breakEven} onPress={() => onOpenReport("forecast")} />
          <UncostedBanner amount={profit.uncostedSales} />
          <BestSellers rows={products.rows} onSeeAll={() => onOpenReport("product")} />
          <ReportMenu
            netProfit={profit.netProfit}
            selectedName={selectedName}
            onSelect={onOpenReport}
          />
        </>
      )}
    </ReportBody>
  );
}
