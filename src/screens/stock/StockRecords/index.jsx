import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import NoMatchState from "../../../components/molecules/NoMatchState/NoMatchState";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { useServices } from "../../../hooks/useApp";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useCollection } from "../../../hooks/useRegister";
import Screen from "../../shared/Screen";
import StockPill from "../../shared/StockPill";
import DayList from "../parts/DayList";
import ReadableColumn from "../parts/ReadableColumn";
import VariantPicker from "../parts/VariantPicker";
import VariantRow from "../parts/VariantRow";
import { attachProducts } from "../parts/variantText";
import AdjustmentSheet from "./AdjustmentSheet";
import MoveRow from "./MoveRow";

const FILTERS = ["all", "intake", "sale", "adjust", "refund"];

/** Every stock move, or with the param `variantId` the moves of one variant. */
export default function StockRecordsScreen({ navigation, route }) {
  const { variantId } = route.params ?? {};
  const { t } = useTranslation();
  const { api } = useServices();
  const products = useCollection("products");
  const product = useMemo(
    () =>
      variantId &&
      [...products.values()].find(({ variants }) => variants.some(({ id }) => id === variantId)),
    [products, variantId],
  );
  const [filter, setFilter] = useState("all");
  // Holds `product` and `variantId` once they are chosen.
  const [adjustment, setAdjustment] = useState(null);
  const closeSheet = () => setAdjustment(null);
  const params = { variantId, reason: filter === "all" ? undefined : filter };
  const moves = usePagedQuery({
    queryKey: ["stockMoves", params],
    fetchPage: (offset) => api.inventory.listMoves({ ...params, offset }),
  });

  const footer = (
    <Row>
      <Button
        isFlexible
        variant="secondary"
        label={t("records.adjust")}
        onPress={() => setAdjustment({ product, variantId })}
      />
      <Button
        isFlexible
        label={t("records.count")}
        onPress={() => navigation.navigate("StockCount")}
      />
    </Row>
  );
  const emptyState =
    filter === "all" ? (
      <EmptyState
        icon="clipboard-outline"
        title={t("records.emptyTitle")}
        message={t("records.emptyMessage")}
      />
    ) : (
      <NoMatchState message={t("records.noMatch")} />
    );
  return (
    <Screen footer={footer}>
      <ReadableColumn>
        <Toolbar>
          {product && (
            <Card isList>
              <VariantRow
                product={product}
                variantId={variantId}
                badge={<StockPill product={product} variant={{ id: variantId }} />}
              />
            </Card>
          )}
          <ChipRow
            options={FILTERS.map((value) => ({ value, label: t(`records.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </Toolbar>
        <DayList
          {...moves}
          items={attachProducts(moves.items, products)}
          timeField="occurredAt"
          emptyState={emptyState}
          renderRow={(move) => <MoveRow move={move} isNameShown={!product} />}
        />
      </ReadableColumn>
      {adjustment && !adjustment.product && (
        <VariantPicker
          onSelect={(selectedProduct, id) =>
            setAdjustment({ product: selectedProduct, variantId: id })
          }
          onClose={closeSheet}
        />
      )}
      {adjustment?.product && <AdjustmentSheet {...adjustment} onClose={closeSheet} />}
    </Screen>
  );
}
