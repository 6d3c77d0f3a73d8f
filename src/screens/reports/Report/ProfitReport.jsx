import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import ProgressBar from "../../../components/atoms/ProgressBar/ProgressBar";
import Stack from "../../../components/atoms/Stack/Stack";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { countDays } from "../../../domain/reports";
import { useFormatters } from "../../../hooks/useFormatters";
import Caption from "../parts/Caption";
import HeadlineCard from "../parts/HeadlineCard";
import ReportBody from "../parts/ReportBody";
import UncostedBanner from "../parts/UncostedBanner";
import { useReportQuery } from "../reportQueries";

// Each step subtracts its `deductions` from the total before it.
const STEPS = [
  { deductions: [], total: "salesAmount" },
  { deductions: ["refundAmount"], total: "netSales" },
  { deductions: ["uncostedSales", "costOfGoods"], total: "grossProfit" },
  { deductions: ["fees", "waste", "expenses", "fixedCost"], total: "netProfit" },
];

export default function ProfitReport({ range }) {
  const { t } = useTranslation();
  const query = useReportQuery("getProfit", range);
  return (
    <ReportBody queries={[query]} exportQuery={{ report: "profit", ...range.days }}>
      {(profit) => (
        <>
          <HeadlineCard
            label={t("reports.statement.netProfit")}
            amount={profit.totals.netProfit}
            previousAmount={profit.previousTotals.netProfit}
            range={range}
          />
          <UncostedBanner amount={profit.totals.uncostedSales} />
          <Card isList>
            {STEPS.map((step) => (
              <StatementStep key={step.total} {...step} profit={profit} range={range} />
            ))}
          </Card>
          <Caption text={t("reports.profit.footnote")} />
        </>
      )}
    </ReportBody>
  );
}

function StatementStep({ deductions, total, profit: { totals, previousTotals }, range }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const label = t(`reports.statement.${total}`);
  const shownDeductions = deductions.filter((name) => name !== "uncostedSales" || totals[name]);
  return (
    <Stack gap="xs" padding="lg">
      {shownDeductions.map((name) => (
        <SummaryRow
          key={name}
          label={t(`reports.statement.${name}`)}
          value={formatMoney(-totals[name])}
        />
      ))}
      <SummaryRow
        variant="strong"
        label={label}
        value={formatMoney(totals[total])}
        color={totals[total] < 0 ? "error" : "text"}
      />
      <ProgressBar
        label={label}
        progress={totals.salesAmount > 0 ? totals[total] / totals.salesAmount : 0}
        tone={total === "netProfit" ? "success" : "brand"}
      />
      <SummaryRow
        variant="caption"
        color="secondary"
        label={t("reports.previousDays", { count: countDays(range.days) })}
        value={formatMoney(previousTotals[total])}
      />
    </Stack>
  );
}
