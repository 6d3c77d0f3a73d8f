import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Row from "../../../components/atoms/Row/Row";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import NoMatchState from "../../../components/molecules/NoMatchState/NoMatchState";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { searchProducts } from "../../../domain/productSearch";
import { useCollection } from "../../../hooks/useRegister";
import ProductRow from "../../shared/ProductRow";
import ScanButton from "../../shared/ScanButton";

export default function ProductsScreen() {
  const { t } = useTranslation();
  const products = useCollection("products");
  const [query, setQuery] = useState("");
  const matches = useMemo(() => searchProducts(products, query), [products, query]);

  if (products.size === 0) {
    return (
      <EmptyState
        icon="barcode-outline"
        title={t("checkout.firstProductTitle")}
        message={t("checkout.firstProductMessage")}
      />
    );
  }
  return (
    <>
      <Toolbar>
        <Row>
          <SearchField
            isFlexible
            placeholder={t("common.search")}
            value={query}
            onChangeText={setQuery}
          />
          <ScanButton onScan={setQuery} />
        </Row>
      </Toolbar>
      {matches.length > 0 ? (
        <CardList items={matches} renderRow={(product) => <ProductRow product={product} />} />
      ) : (
        <NoMatchState />
      )}
    </>
  );
}
