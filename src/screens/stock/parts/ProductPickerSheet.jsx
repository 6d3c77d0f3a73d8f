import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import CardList from "../../../components/molecules/CardList/CardList";
import NoMatchState from "../../../components/molecules/NoMatchState/NoMatchState";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { searchProducts } from "../../../domain/productSearch";
import { useCollection } from "../../../hooks/useRegister";
import ProductRow from "../../shared/ProductRow";
import ScanButton from "../../shared/ScanButton";

/** Searches the store's products. `onCreate` adds a footer, which starts with `children`. */
export default function ProductPickerSheet({ subtitle, onSelect, onCreate, onClose, children }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const products = searchProducts(useCollection("products"), query);
  const footer = onCreate && (
    <Row>
      {children}
      <Button
        isCompact
        isFlexible
        variant="secondary"
        icon="add"
        label={t("stock.createProduct")}
        onPress={() => onCreate(query.trim())}
      />
    </Row>
  );
  return (
    <Sheet
      isTall
      title={t("stock.chooseProduct")}
      subtitle={subtitle}
      footer={footer}
      onClose={onClose}
    >
      <Toolbar>
        <Row>
          <SearchField
            isFlexible
            placeholder={t("stock.searchProducts")}
            value={query}
            onChangeText={setQuery}
          />
          <ScanButton onScan={setQuery} />
        </Row>
      </Toolbar>
      {products.length === 0 ? (
        <NoMatchState />
      ) : (
        <CardList
          items={products}
          renderRow={(product) => <ProductRow product={product} onPress={onSelect} />}
        />
      )}
    </Sheet>
  );
}
