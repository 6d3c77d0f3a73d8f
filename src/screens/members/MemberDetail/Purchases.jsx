import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import SkeletonList from "../../../components/molecules/SkeletonList/SkeletonList";
import OlderSalesNotice from "../../sales/OlderSalesNotice";
import SaleRow from "../../sales/SaleRow";
import { useSaleSearch } from "../../sales/useSaleSearch";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

export default function Purchases({ memberId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = useMemo(() => ({ memberId }), [memberId]);
  const { sales, isLoading, query, loadMore } = useSaleSearch(filters);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function handleShowMore() {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (rowCount + ROW_COUNT_STEP > sales.length) loadMore();
  }

  if (isLoading) return <SkeletonList rowCount={3} padding="none" />;
  return (
    <>
      <Card isList>
        {sales.length === 0 && <ListRow icon="receipt-outline" title={t("members.noPurchases")} />}
        {sales.slice(0, rowCount).map((sale) => (
          <SaleRow
            key={sale.id}
            hasDate
            sale={sale}
            onPress={(saleId) => navigation.navigate("SaleDetail", { saleId })}
          />
        ))}
        {(sales.length > rowCount || query.hasNextPage) && (
          <Button variant="plain" isCompact label={t("common.showMore")} onPress={handleShowMore} />
        )}
      </Card>
      <OlderSalesNotice query={query} />
    </>
  );
}
