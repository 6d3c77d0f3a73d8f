import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { listActiveVariants } from "../../../domain/products";
import { useCollection, useIsOnline } from "../../../hooks/useRegister";
import QueryContent from "../../shared/QueryContent";
import Screen from "../../shared/Screen";
import ProductPickerSheet from "../parts/ProductPickerSheet";
import { attachProducts } from "../parts/variantText";
import { useSuppliers } from "../Suppliers/useSuppliers";
import PurchaseGridSheet from "./PurchaseGridSheet";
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
  const [gridProduct, setGridProduct] = useState(null);
  const items = attachProducts(query.data ?? [], products).sort(compareItems);
  const findSupplier = (item) => suppliers.find(({ id }) => id === item.supplierId) ?? null;
  const lists = [...suppliers, null]
    .map((supplier) => ({
      supplier,
      items: items.filter((item) => findSupplier(item) === supplier),
    }))
    .filter((list) => list.items.length > 0);

  function handleSelect(product) {
    setIsPickerOpen(false);
    const variants = listActiveVariants(product);
    if (variants.length === 1) {
      const newItem = { id: variants[0].id, product, supplierId: null, qty: null };
      setEditedItem(items.find(({ id }) => id === newItem.id) ?? newItem);
    } else {
      setGridProduct(product);
    }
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
        <ProductPickerSheet onSelect={handleSelect} onClose={() => setIsPickerOpen(false)} />
      )}
      {gridProduct && (
        <PurchaseGridSheet
          product={gridProduct}
          items={items.filter(({ productId }) => productId === gridProduct.id)}
          onSave={saveItems}
          onClose={() => setGridProduct(null)}
        />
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

/** Sizes keep the product's own order, because S, M, L is not alphabetical. */
function compareItems(a, b) {
  const getIndex = (item) => item.product.variants.findIndex(({ id }) => id === item.id);
  return a.product.name.localeCompare(b.product.name) || getIndex(a) - getIndex(b);
}
