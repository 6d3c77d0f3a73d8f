import CardList from "../../../components/molecules/CardList/CardList";
import { groupByStoreDay } from "../../../domain/storeTime";
import { useAction } from "../../../hooks/useAction";
import { useDayLabel } from "../../../hooks/useDayLabel";
import { useStoreSettings } from "../../../hooks/useRegister";
import QueryContent from "../../shared/QueryContent";

/** Shows `items` of a `usePagedQuery` result under day headings, or else `emptyState`. */
export default function DayList({ query, items, loadMore, timeField, emptyState, renderRow }) {
  const { timeZone } = useStoreSettings();
  const getDayLabel = useDayLabel();
  const [handleRefresh, isRefreshing] = useAction(query.refetch);
  const rows = groupByStoreDay(items, timeField, timeZone).flatMap(({ day, records }) => [
    { id: day, sectionTitle: getDayLabel(day) },
    ...records,
  ]);
  const list = (
    <CardList
      items={rows}
      renderRow={renderRow}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      onEndReached={loadMore}
    />
  );
  return <QueryContent query={query}>{() => (rows.length > 0 ? list : emptyState)}</QueryContent>;
}
