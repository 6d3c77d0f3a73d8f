import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import NoMatchState from "../../../components/molecules/NoMatchState/NoMatchState";
import SkeletonList from "../../../components/molecules/SkeletonList/SkeletonList";
import { sumAmounts } from "../../../domain/money";
import { groupByStoreDay } from "../../../domain/storeTime";
import { useAction } from "../../../hooks/useAction";
import { useDayLabel } from "../../../hooks/useDayLabel";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOpenTab } from "../../../hooks/useOpenTab";
import { useRegister, useStoreSettings } from "../../../hooks/useRegister";
import OlderSalesNotice from "../OlderSalesNotice";
import SaleRow from "../SaleRow";
import { useSaleSearch } from "../useSaleSearch";

export default function SaleList({ filters, selectedId, onSelect }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { engine } = useRegister();
  const { timeZone } = useStoreSettings();
  const { formatMoney } = useFormatters();
  const getDayLabel = useDayLabel();
  const { sales, isLoading, query, loadMore } = useSaleSearch(filters);
  const [handleRefresh, isRefreshing] = useAction(engine.requestSync);

  const items = useMemo(() => {
    const groups = groupByStoreDay(sales, "createdAt", timeZone);
    return groups.flatMap(({ day, records }, index) => {
      const isIncomplete = query.hasNextPage && index === groups.length - 1;
      const total = isIncomplete ? "" : formatMoney(sumAmounts(records, (sale) => sale.total));
      return [{ id: day, sectionTitle: getDayLabel(day), sectionValue: total }, ...records];
    });
  }, [sales, timeZone, query.hasNextPage, formatMoney, getDayLabel]);

  const notice = <OlderSalesNotice query={query} />;
  if (isLoading) return <SkeletonList />;
  if (sales.length === 0 && Object.keys(filters).length > 0)
    return <NoMatchState message={t("sales.noMatchMessage")}>{notice}</NoMatchState>;
  if (sales.length === 0) {
    const action = {
      icon: "cart-outline",
      label: t("sales.startSelling"),
      onPress: () => openTab("Checkout"),
    };
    return (
      <EmptyState
        icon="receipt-outline"
        title={t("sales.emptyTitle")}
        message={t("sales.emptyMessage")}
        action={action}
      >
        {notice}
      </EmptyState>
    );
  }
  return (
    <CardList
      items={items}
      renderRow={(sale) => (
        <SaleRow sale={sale} isHighlighted={sale.id === selectedId} onPress={onSelect} />
      )}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      onEndReached={loadMore}
      ListFooterComponent={notice}
    />
  );
}
