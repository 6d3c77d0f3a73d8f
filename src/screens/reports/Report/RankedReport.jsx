import RankedRows from "../parts/RankedRows";
import ReportBody from "../parts/ReportBody";
import { useReportQuery } from "../reportQueries";

export default function RankedReport({ name, range }) {
  const query = useReportQuery("getBreakdown", range, { groupBy: name });
  return (
    <ReportBody queries={[query]} exportQuery={{ report: name, ...range.days }}>
      {(breakdown) => <RankedRows breakdown={breakdown} groupBy={name} range={range} />}
    </ReportBody>
  );
}
