import { useTranslation } from "react-i18next";

import Pill from "../../../components/atoms/Pill/Pill";
import Stack from "../../../components/atoms/Stack/Stack";
import Banner from "../../../components/molecules/Banner/Banner";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { calculateExpectedCash, mergeShifts } from "../../../domain/shifts";
import { getStoreDay, groupByStoreDay } from "../../../domain/storeTime";
import { useServices } from "../../../hooks/useApp";
import { useDayLabel } from "../../../hooks/useDayLabel";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import {
  useCollection,
  useIsOnline,
  usePermission,
  useRecord,
  useRegister,
  useStoreSettings,
} from "../../../hooks/useRegister";
import { describeStaff } from "../../../i18n/staffText";
import QueryContent from "../../shared/QueryContent";
import { describeDifference } from "../shiftText";

/** Lists the synced shifts at once, and older ones from the server while online. */
export default function ShiftHistory({ onSelect }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { registerId } = useRegister().getSession();
  const { timeZone } = useStoreSettings();
  const isOwner = usePermission("manageStore");
  const isOnline = useIsOnline();
  const getDayLabel = useDayLabel();
  const { query, items, loadMore } = usePagedQuery({
    queryKey: ["shifts"],
    fetchPage: (offset) => api.shifts.listShifts(offset),
  });
  const localShifts = [...useCollection("shifts").values()].filter(
    (shift) => isOwner || shift.registerId === registerId,
  );
  const days = groupByStoreDay(mergeShifts(items, localShifts), "openedAt", timeZone);

  if (days.length === 0) {
    const emptyState = (
      <EmptyState
        icon="time-outline"
        title={t("shifts.noHistoryTitle")}
        message={t("shifts.noHistoryMessage")}
      />
    );
    return <QueryContent query={query}>{() => emptyState}</QueryContent>;
  }
  const notice = (
    <Stack padding="md">
      <Banner
        message={t(isOnline ? "shifts.olderFailed" : "shifts.olderOffline")}
        action={isOnline && { label: t("common.retry"), onPress: query.refetch }}
      />
    </Stack>
  );
  return (
    <CardList
      items={days.flatMap(({ day, records }) => [
        { id: day, sectionTitle: getDayLabel(day) },
        ...records,
      ])}
      renderRow={(shift) => <ShiftRow shift={shift} onPress={() => onSelect(shift)} />}
      ListFooterComponent={!isOnline || query.error ? notice : null}
      onEndReached={loadMore}
    />
  );
}

function ShiftRow({ shift, onPress }) {
  const context = useLayoutContext();
  const { t, formatters, store } = context;
  const { openedAt, closedAt, registerNumber } = shift;
  const staff = useRecord("staffMembers", shift.closedBy ?? shift.openedBy);
  const registerName = registerNumber && t("shifts.register", { number: registerNumber });
  const badge = closedAt ? describeDifference(context, shift) : { label: t("shifts.stillOpen") };

  function describeEnd() {
    if (!closedAt) return t("shifts.now");
    const [firstDay, lastDay] = [openedAt, closedAt].map((time) =>
      getStoreDay(time, store.timeZone),
    );
    return firstDay === lastDay ? formatters.formatTime(closedAt) : formatters.formatDate(closedAt);
  }

  return (
    <ListRow
      title={`${formatters.formatTime(openedAt)} – ${describeEnd()}`}
      subtitle={[describeStaff(t, staff), registerName].filter(Boolean).join(" · ")}
      value={formatters.formatMoney(shift.countedCash ?? calculateExpectedCash(shift))}
      badge={<Pill {...badge} />}
      onPress={onPress}
    />
  );
}
