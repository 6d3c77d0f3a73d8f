import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import CardList from "../../../components/molecules/CardList/CardList";
import NoMatchState from "../../../components/molecules/NoMatchState/NoMatchState";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { searchProducts } from "../../../domain/productSearch";
import { useCollection } from "../../../hooks/useRegister";
import ProductRow from "../../shared/ProductRow";

/** `onChange` receives a product id, or null to let the server choose. */
export default function ProductSheet({ onChange, onClose }) {
  const { t } = useTranslation();
  const products = useCollection("products");
  const [query, setQuery] = useState("");
  const matches = useMemo(() => searchProducts(products, query), [products, query]);

  function selectProduct(productId) {
    onClose();
    onChange(productId);
  }

  const footer = (
    <Button
      variant="secondary"
      label={t("posters.automatic")}
      onPress={() => selectProduct(null)}
    />
  );
  const renderProduct = (product) => (
    <ProductRow product={product} onPress={() => selectProduct(product.id)} />
  );
  return (
    <Sheet isTall title={t("posters.product")} footer={footer} onClose={onClose}>
      <Toolbar>
        <SearchField placeholder={t("common.search")} value={query} onChangeText={setQuery} />
      </Toolbar>
      {matches.length > 0 ? (
        <CardList items={matches} renderRow={renderProduct} />
      ) : (
        <NoMatchState />
      )}
    </Sheet>
  );
}
