import Card from "../../../components/atoms/Card/Card";
import ProgressBar from "../../../components/atoms/ProgressBar/ProgressBar";
import Stack from "../../../components/atoms/Stack/Stack";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { useCollection } from "../../../hooks/useRegister";
import { BREAKDOWNS, describeFigures, formatFigure, getRowTitle } from "../breakdowns";
import Caption from "./Caption";
import HeadlineCard from "./HeadlineCard";

// Units differ between rows, and profits rounded per row may not add up to the statement's.
const ROW_ONLY_FIGURES = ["qty", "grossProfit"];

/** The total of a breakdown, then its rows with bars in proportion to `figure`. */
export default function RankedRows({ breakdown, groupBy, range, figure }) {
  const context = useLayoutContext();
  const { t } = context;
  const staffMembers = useCollection("staffMembers");
  const { rows, rowCount, totals, previousTotals } = breakdown;
  const { figure: totalFigure, details, isNeutral, hasOverlappingRows } = BREAKDOWNS[groupBy];
  const rowFigure = figure ?? totalFigure;
  const maxValue = Math.max(...rows.map((row) => row[rowFigure] ?? 0));
  const totalDetails = details.filter(
    (name) => name !== totalFigure && !ROW_ONLY_FIGURES.includes(name),
  );
  const rowDetails = details.filter((name) => name !== rowFigure);

  function renderRow(row) {
    const title = getRowTitle(context, groupBy, { ...row, role: staffMembers.get(row.id)?.role });
    return (
      <Stack key={String(row.id)} gap="xs" padding="lg">
        <SummaryRow variant="strong" label={title} value={formatFigure(context, row, rowFigure)} />
        <ProgressBar label={title} progress={maxValue > 0 ? row[rowFigure] / maxValue : 0} />
        <Caption text={describeFigures(context, row, rowDetails, groupBy)} />
      </Stack>
    );
  }

  return (
    <>
      <HeadlineCard
        label={t([`reports.${groupBy}.total`, "reports.statement.netSales"])}
        amount={totals[totalFigure]}
        previousAmount={previousTotals?.[totalFigure]}
        range={range}
        isNeutral={isNeutral}
      >
        {!hasOverlappingRows && <Caption text={describeFigures(context, totals, totalDetails)} />}
      </HeadlineCard>
      {rows.length > 0 ? (
        <Card isList>{rows.map(renderRow)}</Card>
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title={t("reports.emptyTitle")}
          message={t([`reports.${groupBy}.empty`, "reports.noSales"])}
        />
      )}
      {hasOverlappingRows && rows.length > 1 && <Caption text={t(`reports.${groupBy}.footnote`)} />}
      {rowCount > rows.length && (
        <Caption text={t("reports.topRows", { shownCount: rows.length, rowCount })} />
      )}
    </>
  );
}
