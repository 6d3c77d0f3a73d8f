import { useTranslation } from "react-i18next";

import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { useFormatters } from "../../../hooks/useFormatters";
import HeadlineCard from "../parts/HeadlineCard";
import RankedRows from "../parts/RankedRows";
import ReportBody from "../parts/ReportBody";
import StatRow from "../parts/StatRow";
import { useReportQuery } from "../reportQueries";

export default function MemberReport({ range }) {
  const { t } = useTranslation();
  const { formatMoney, formatWholeMoney, formatNumber } = useFormatters();
  const queries = [
    useReportQuery("getMembership", range),
    useReportQuery("getBreakdown", range, { groupBy: "member" }),
  ];

  function renderReport(membership, breakdown) {
    const describeFigure = (name, format) => ({
      label: t(`reports.member.${name}`),
      value: format(membership[name]),
    });
    return (
      <>
        <HeadlineCard
          label={t("reports.member.owed")}
          amount={membership.paidBalance + membership.bonusBalance}
        >
          <SummaryRow {...describeFigure("paidBalance", formatMoney)} />
          <SummaryRow {...describeFigure("bonusBalance", formatMoney)} />
          <SummaryRow {...describeFigure("points", formatNumber)} />
        </HeadlineCard>
        <StatRow
          stats={[
            describeFigure("memberCount", formatNumber),
            describeFigure("newMemberCount", formatNumber),
            describeFigure("topUpAmount", formatWholeMoney),
          ]}
        />
        <RankedRows breakdown={breakdown} groupBy="member" range={range} />
      </>
    );
  }

  return (
    <ReportBody queries={queries} exportQuery={{ report: "member", ...range.days }}>
      {renderReport}
    </ReportBody>
  );
}
