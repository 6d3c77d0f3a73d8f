import { useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { useAction } from "../../../hooks/useAction";
import { useCollection } from "../../../hooks/useRegister";
import { useRouteNames } from "../../../hooks/useRouteNames";
import { useStockAlertsQuery } from "../../../hooks/useStockAlerts";
import QueryContent from "../../shared/QueryContent";
import Screen from "../../shared/Screen";
import ReadableColumn from "../parts/ReadableColumn";
import { attachProducts } from "../parts/variantText";
import RestockList from "./RestockList";
import SlowMovingList from "./SlowMovingList";

export default function StockAlertsScreen({ navigation }) {
  const { t } = useTranslation();
  const routeNames = useRouteNames();
  const products = useCollection("products");
  const query = useStockAlertsQuery();
  const [handleRefresh, isRefreshing] = useAction(query.refetch);
  const [chosenTab, setChosenTab] = useState(null);
  const isOnlySlow = query.data?.restock.length === 0 && query.data.slowMoving.length > 0;
  const tab = chosenTab ?? (isOnlySlow ? "slowMoving" : "restock");
  const options = ["restock", "slowMoving"].map((value) => ({
    value,
    label: [t(`alerts.tabs.${value}`), query.data?.[value].length].filter(Boolean).join(" "),
  }));
  const List = tab === "restock" ? RestockList : SlowMovingList;

  return (
    <Screen>
      <ReadableColumn>
        <Toolbar>
          <Row>
            <Stack isFlexible>
              <ChipRow options={options} value={tab} onChange={setChosenTab} />
            </Stack>
            {routeNames.includes("StockAlertSettings") && (
              <IconButton
                variant="secondary"
                icon="options-outline"
                label={t("routes.StockAlertSettings")}
                onPress={() => navigation.navigate("StockAlertSettings")}
              />
            )}
          </Row>
        </Toolbar>
        <QueryContent query={query}>
          {(data) => (
            <List
              alerts={attachProducts(data[tab], products)}
              salesWindowDays={data.salesWindowDays}
              listProps={{ refreshing: isRefreshing, onRefresh: handleRefresh }}
            />
          )}
        </QueryContent>
      </ReadableColumn>
    </Screen>
  );
}
