import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { MAX_NAME_LENGTH } from "../../../domain/limits";
import { getStoreInstant, shiftDay } from "../../../domain/storeTime";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useDetailSelection } from "../../../hooks/useDetailSelection";
import { useRegister, useStoreSettings } from "../../../hooks/useRegister";
import ScanButton from "../../shared/ScanButton";
import ScanListener from "../../shared/ScanListener";
import SaleDetailContent from "../SaleDetail/SaleDetailContent";
import FilterSheet from "./FilterSheet";
import SaleList from "./SaleList";

const SEARCH_DELAY_MS = 200;

export default function SalesScreen() {
  const { t } = useTranslation();
  const register = useRegister();
  const { timeZone } = useStoreSettings();
  const { selectedId, openDetail } = useDetailSelection("SaleDetail", "saleId");
  const [query, setQuery] = useState("");
  const [choices, setChoices] = useState({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const search = useDebouncedValue(query.trim(), SEARCH_DELAY_MS);
  const filters = useMemo(
    () => buildFilters(search, choices, timeZone),
    [search, choices, timeZone],
  );

  function handleScan(text) {
    const sale = [...register.getRecords().sales.values()].find(({ number }) => number === text);
    if (sale) openDetail(sale.id);
    else setQuery(text);
  }

  const pane = selectedId ? (
    <SaleDetailContent key={selectedId} saleId={selectedId} />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t("sales.selectTitle")}
      message={t("sales.selectMessage")}
    />
  );

  return (
    <SplitView pane={pane}>
      <ScanListener onScan={handleScan} />
      <Toolbar>
        <Row>
          <SearchField
            isFlexible
            maxLength={MAX_NAME_LENGTH}
            placeholder={t("sales.search")}
            value={query}
            onChangeText={setQuery}
          />
          <IconButton
            variant={Object.values(choices).some(Boolean) ? "primary" : "secondary"}
            icon="options-outline"
            label={t("sales.filters")}
            onPress={() => setIsFilterOpen(true)}
          />
          <ScanButton label={t("sales.scanReceipt")} onScan={handleScan} />
        </Row>
      </Toolbar>
      <SaleList filters={filters} selectedId={selectedId} onSelect={openDetail} />
      {isFilterOpen && (
        <FilterSheet
          choices={choices}
          onChange={setChoices}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </SplitView>
  );
}

function buildFilters(search, { firstDay, lastDay, ...choices }, timeZone) {
  const filters = {
    ...choices,
    search,
    startsAt: firstDay && getStoreInstant(firstDay, timeZone),
    endsAt: lastDay && getStoreInstant(shiftDay(lastDay, 1), timeZone),
  };
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
}
