import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { sumAmounts } from "../../../domain/money";
import { getIntakeLineAmount } from "../../../domain/stock/intakeLines";
import { convertPurchaseItem, createIntakeDraft } from "../../../domain/stock/intakes";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { loadStockDrafts, putStockDraft } from "../../../state/stockDrafts";
import { useUnitCosts } from "../parts/useUnitCosts";
import VariantRow from "../parts/VariantRow";
import SupplierField from "../Suppliers/SupplierField";
import OrderSheet from "./OrderSheet";

/** The `items` to order from `supplier`, which is null for items without one. */
export default function PurchaseListCard({ supplier, items, onEditItem, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const register = useRegister();
  const { formatMoney, formatStock } = useFormatters();
  const costs = useUnitCosts(items);
  const [isOrderOpen, setIsOrderOpen] = useState(false);
  const lines = items.map((item) => convertPurchaseItem(item, costs.get(item.productId)));
  const total = sumAmounts(lines, getIntakeLineAmount);

  const [handleReceive] = useAction(async () => {
    const supplierId = supplier?.id ?? null;
    const draftKey = `purchaseList/${supplierId}`;
    const drafts = await loadStockDrafts(register);
    // A draft that was begun from the same list keeps its corrections.
    const source = items.map(({ id, qty }) => `${id}:${qty}`).join();
    if (drafts.getState()[draftKey]?.source !== source) {
      putStockDraft(drafts, draftKey, createIntakeDraft({ supplierId, lines, source }));
    }
    navigation.navigate("IntakeEntry", { draftKey });
  });

  const [handleSupplier] = useAction((supplierId) =>
    onSave(items.map(({ id, qty }) => ({ id, qty, supplierId }))),
  );

  const details = [
    t("common.itemCount", { count: items.length }),
    total > 0 && t("purchases.estimate", { amount: formatMoney(total) }),
  ];
  return (
    <Card isList>
      <ListRow
        icon="storefront-outline"
        title={supplier?.name ?? t("suppliers.none")}
        subtitle={details.filter(Boolean).join(" · ")}
      />
      {!supplier && (
        <Stack padding="md">
          <SupplierField value={null} onChange={handleSupplier} />
        </Stack>
      )}
      {items.map((item) => (
        <VariantRow
          key={item.id}
          hasChevron
          leading={null}
          product={item.product}
          variantId={item.id}
          value={formatStock(item.product, item.qty)}
          onPress={() => onEditItem(item)}
        />
      ))}
      <Row padding="md">
        <Button
          isCompact
          isFlexible
          variant="secondary"
          icon="share-outline"
          label={t("purchases.share")}
          onPress={() => setIsOrderOpen(true)}
        />
        <Button
          isCompact
          isFlexible
          icon="cube-outline"
          label={t("purchases.receive")}
          onPress={handleReceive}
        />
        {isOrderOpen && <OrderSheet items={items} onClose={() => setIsOrderOpen(false)} />}
      </Row>
    </Card>
  );
}
