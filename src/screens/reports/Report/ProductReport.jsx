import { useState } from "react";
import { useTranslation } from "react-i18next";

import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import RankedRows from "../parts/RankedRows";
import ReportBody from "../parts/ReportBody";
import { useReportQuery } from "../reportQueries";

const SORT_FIGURES = ["netSales", "qty", "grossProfit"];

export default function ProductReport({ range }) {
  const { t } = useTranslation();
  const [sortBy, setSortBy] = useState("netSales");
  const query = useReportQuery("getBreakdown", range, { groupBy: "product", sortBy });
  const options = SORT_FIGURES.map((value) => ({ value, label: t(`reports.by.${value}`) }));
  return (
    <ReportBody
      queries={[query]}
      exportQuery={{ report: "product", sortBy, ...range.days }}
      header={<ChipRow options={options} value={sortBy} onChange={setSortBy} />}
    >
      {(breakdown) => (
        <RankedRows breakdown={breakdown} groupBy="product" range={range} figure={sortBy} />
      )}
    </ReportBody>
  );
}
