import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../components/atoms/Button/Button";
import Icon from "../../components/atoms/Icon/Icon";
import Row from "../../components/atoms/Row/Row";
import CardList from "../../components/molecules/CardList/CardList";
import ChipRow from "../../components/molecules/ChipRow/ChipRow";
import NoMatchState from "../../components/molecules/NoMatchState/NoMatchState";
import SearchField from "../../components/molecules/SearchField/SearchField";
import Sheet from "../../components/molecules/Sheet/Sheet";
import Toolbar from "../../components/molecules/Toolbar/Toolbar";
import { searchProducts } from "../../domain/productSearch";
import { useAction } from "../../hooks/useAction";
import { useNotices } from "../../hooks/useApp";
import { useCollection, useRegister } from "../../hooks/useRegister";
import { findScannedSelection } from "../../state/scanning";
import { useCategories } from "../products/useCategories";
import ProductRow from "./ProductRow";
import ScanButton from "./ScanButton";
import ScanListener from "./ScanListener";

export default function ProductChecklistSheet({ productIds, onChange, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { showToast } = useNotices();
  const products = useCollection("products");
  const [query, setQuery] = useState("");
  const [categoryId, setCategoryId] = useState("");
  const selectedIds = new Set(productIds);
  const matches = useMemo(
    () =>
      searchProducts(products, query).filter(
        (product) => !categoryId || product.categoryId === categoryId,
      ),
    [products, query, categoryId],
  );
  const areAllSelected =
    matches.length > 0 && matches.every((product) => selectedIds.has(product.id));
  const categoryOptions = useCategories().map(({ id, name }) => ({ value: id, label: name }));

  function setSelected(changedProducts, isSelected) {
    const nextIds = new Set(productIds);
    changedProducts.forEach(({ id }) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    onChange([...nextIds]);
  }

  const [handleScan] = useAction((text) => {
    const product = findScannedSelection(register, text)?.product;
    if (!product) return setQuery(text);
    showToast(t("promotions.productAdded", { name: product.name }));
    return setSelected([product], true);
  });

  function renderProduct(product) {
    const isSelected = selectedIds.has(product.id);
    return (
      <ProductRow
        role="checkbox"
        aria-checked={isSelected}
        product={product}
        badge={null}
        trailing={
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            color={isSelected ? "brand" : "secondary"}
          />
        }
        onPress={() => setSelected([product], !isSelected)}
      />
    );
  }

  const footer = (
    <Row>
      <Button
        variant="secondary"
        label={t(areAllSelected ? "promotions.unselectShown" : "promotions.selectShown")}
        onPress={() => setSelected(matches, !areAllSelected)}
      />
      <Button isFlexible label={t("common.done")} onPress={onClose} />
    </Row>
  );

  return (
    <Sheet
      isTall
      title={t("promotions.pickProducts")}
      subtitle={t("promotions.productCount", { count: productIds.length })}
      footer={footer}
      onClose={onClose}
    >
      <ScanListener onScan={handleScan} />
      <Toolbar>
        <Row>
          <SearchField
            isFlexible
            placeholder={t("common.search")}
            value={query}
            onChangeText={setQuery}
          />
          <ScanButton onScan={handleScan} />
        </Row>
        <ChipRow
          options={[{ value: "", label: t("common.all") }, ...categoryOptions]}
          value={categoryId}
          onChange={setCategoryId}
        />
      </Toolbar>
      {matches.length > 0 ? (
        <CardList items={matches} renderRow={renderProduct} />
      ) : (
        <NoMatchState />
      )}
    </Sheet>
  );
}
