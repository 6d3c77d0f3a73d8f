import { useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import SkeletonList from "../../../components/molecules/SkeletonList/SkeletonList";
import { useServices } from "../../../hooks/useApp";
import { useDayLabel } from "../../../hooks/useDayLabel";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useToday } from "../../../hooks/useToday";
import OnlineButton from "../../imports/OnlineButton";
import QueryContent from "../../shared/QueryContent";
import RankedRows from "../parts/RankedRows";
import ReportBody from "../parts/ReportBody";
import { REPORTS_QUERY_KEY, useReportQuery } from "../reportQueries";
import { EXPENSE_ICONS } from "./categories";
import ExpenseSheet from "./ExpenseSheet";

export default function ExpenseReport({ range }) {
  const { t } = useTranslation();
  const today = useToday();
  const [editedExpense, setEditedExpense] = useState(null);
  const query = useReportQuery("getBreakdown", range, { groupBy: "expense" });

  // The id is fixed before the first attempt, so that a repeated save cannot add a second expense.
  function handleAdd() {
    const defaults = { amount: null, category: "", note: "", isFixedCost: false };
    const spentOn = range.days.lastDay < today ? range.days.lastDay : today;
    setEditedExpense({ id: generateId(), spentOn, ...defaults });
  }

  return (
    <>
      <ReportBody queries={[query]} exportQuery={{ report: "expense", ...range.days }}>
        {(breakdown) => (
          <>
            <RankedRows breakdown={breakdown} groupBy="expense" range={range} />
            {breakdown.rowCount > 0 && (
              <ExpenseList days={range.days} onSelect={setEditedExpense} />
            )}
          </>
        )}
      </ReportBody>
      <FooterBar>
        <OnlineButton icon="add" label={t("expenses.add")} onPress={handleAdd} />
      </FooterBar>
      {editedExpense && (
        <ExpenseSheet expense={editedExpense} onClose={() => setEditedExpense(null)} />
      )}
    </>
  );
}

function ExpenseList({ days, onSelect }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatMoney } = useFormatters();
  const getDayLabel = useDayLabel();
  const { query, items, loadMore } = usePagedQuery({
    queryKey: [REPORTS_QUERY_KEY, "expenses", days],
    fetchPage: (offset) => api.reports.listExpenses(days, offset),
  });

  const renderExpense = (expense) => (
    <ListRow
      key={expense.id}
      icon={EXPENSE_ICONS[expense.category]}
      tone="warning"
      title={expense.note || t(`expenses.categories.${expense.category}`)}
      subtitle={getDayLabel(expense.spentOn)}
      value={formatMoney(expense.amount)}
      badge={expense.isFixedCost && <Pill tone="secondary" label={t("expenses.fixedCost")} />}
      onPress={() => onSelect(expense)}
    />
  );

  return (
    <Section title={t("expenses.entries")}>
      <QueryContent query={query} skeleton={<SkeletonList rowCount={2} padding="none" />}>
        {() => <Card isList>{items.map(renderExpense)}</Card>}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          isCompact
          variant="plain"
          label={t("common.showMore")}
          isBusy={query.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </Section>
  );
}
