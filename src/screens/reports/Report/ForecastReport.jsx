import { useTranslation } from "react-i18next";

import Divider from "../../../components/atoms/Divider/Divider";
import Banner from "../../../components/molecules/Banner/Banner";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { getPresetDays } from "../../../domain/reports";
import { useFormatters } from "../../../hooks/useFormatters";
import { useToday } from "../../../hooks/useToday";
import BreakEvenCard from "../parts/BreakEvenCard";
import GoalCard from "../parts/GoalCard";
import ReportBody from "../parts/ReportBody";
import UncostedBanner from "../parts/UncostedBanner";
import { useReportQuery } from "../reportQueries";

export default function ForecastReport() {
  const { t } = useTranslation();
  const { formatMoney, formatDay, formatNumber } = useFormatters();
  const queries = [useReportQuery("getBreakEven"), useReportQuery("getPayback")];
  const exportQuery = { report: "forecast", ...getPresetDays("month", useToday()) };

  const renderAmounts = (figures, names) =>
    names.map((name) => (
      <SummaryRow
        key={name}
        label={t(`reports.forecast.${name}`)}
        value={formatMoney(figures[name])}
      />
    ));

  const renderReport = (breakEven, payback) => (
    <>
      <BreakEvenCard breakEven={breakEven}>
        {breakEven.status === "on_pace" && (
          <Banner
            tone="success"
            icon="calendar-outline"
            message={t("reports.forecast.onPace", {
              day: formatDay(breakEven.expectedOn, { month: "long", day: "numeric" }),
            })}
          />
        )}
        {breakEven.status === "behind" && (
          <Banner icon="calendar-outline" message={t("reports.forecast.behind")} />
        )}
        {renderAmounts(breakEven, ["grossProfit", "fixedCost", "projectedProfit"])}
      </BreakEvenCard>
      <UncostedBanner amount={breakEven.uncostedSales} />
      <GoalCard
        title={t("reports.payback.title")}
        value={
          payback.paybackMonths === null
            ? t("reports.payback.notReached")
            : t("reports.payback.months", {
                count: payback.paybackMonths,
                value: formatNumber(payback.paybackMonths),
              })
        }
        progress={payback.netProfit / payback.investment}
        caption={t(`reports.payback.${payback.status}`, {
          amount: formatMoney(payback.investment - payback.netProfit),
        })}
        setUpLabel={payback.status === "no_investment" && t("reports.payback.setUp")}
      >
        <Divider />
        {renderAmounts(payback, ["investment", "monthlyNetProfit", "netProfit"])}
      </GoalCard>
    </>
  );

  return (
    <ReportBody queries={queries} exportQuery={exportQuery}>
      {renderReport}
    </ReportBody>
  );
}
