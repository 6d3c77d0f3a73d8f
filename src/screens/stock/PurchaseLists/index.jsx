import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useCollection, useIsOnline } from "../../../hooks/useRegister";
import QueryContent from "../../shared/QueryContent";
import Screen from "../../shared/Screen";
import VariantPicker from "../parts/VariantPicker";
import { attachProducts } from "../parts/variantText";
import { useSuppliers } from "../Suppliers/useSuppliers";
import PurchaseItemSheet from "./PurchaseItemSheet";
import PurchaseListCard from "./PurchaseListCard";
import { usePurchaseItems } from "./usePurchaseItems";

export default function PurchaseListsScreen({ navigation }) {
  const { t } = useTranslation();
  const products = useCollection("products");
  const isOnline = useIsOnline();
  const suppliers = useSuppliers();
  const { query, saveItems } = usePurchaseItems();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedItem, setEditedItem] = useState(null);
  const items = attachProducts(query.data ?? [], products).sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  const findSupplier = (item) => suppliers.find(({ id }) => id === item.supplierId) ?? null;
  const lists = [...suppliers, null]
    .map((supplier) => ({
      supplier,
      items: items.filter((item) => findSupplier(item) === supplier),
    }))
    .filter((list) => list.items.length > 0);

  function handleSelect(product, id) {
    setIsPickerOpen(false);
    setEditedItem(
      items.find((item) => item.id === id) ?? { id, product, supplierId: null, qty: null },
    );
  }

  const content =
    lists.length === 0 ? (
      <EmptyState
        icon="list-outline"
        title={t("purchases.emptyTitle")}
        message={t("purchases.emptyMessage")}
        action={{
          label: t("purchases.seeSuggestions"),
          onPress: () => navigation.popTo("StockAlerts"),
        }}
      />
    ) : (
      <ScrollBody>
        {lists.map((list) => (
          <PurchaseListCard
            key={list.supplier?.id ?? "none"}
            {...list}
            onEditItem={setEditedItem}
            onSave={saveItems}
          />
        ))}
      </ScrollBody>
    );
  const footer = (
    <Button
      variant="secondary"
      icon="add"
      label={t(isOnline ? "purchases.addProduct" : "common.needsInternet")}
      isDisabled={!isOnline || !query.data}
      onPress={() => setIsPickerOpen(true)}
    />
  );
  return (
    <Screen footer={footer}>
      <QueryContent query={query}>{() => content}</QueryContent>
      {isPickerOpen && (
        <VariantPicker onSelect={handleSelect} onClose={() => setIsPickerOpen(false)} />
      )}
      {editedItem && (
        <PurchaseItemSheet
          item={editedItem}
          onSave={saveItems}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}
