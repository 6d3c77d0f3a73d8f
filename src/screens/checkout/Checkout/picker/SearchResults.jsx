import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import CardList from "../../../../components/molecules/CardList/CardList";
import NoMatchState from "../../../../components/molecules/NoMatchState/NoMatchState";
import { searchProducts } from "../../../../domain/productSearch";
import { useCollection } from "../../../../hooks/useRegister";
import ProductRow from "../../../shared/ProductRow";

const TYPED_BARCODE_PATTERN = /^\d{8,}$/;
// Results are rarely scrolled, so one pass draws a screenful and little is mounted beyond it.
const LIST_PROPS = { overrideProps: { initialDrawBatchSize: 10 }, drawDistance: 100 };

export default function SearchResults({ query, onSelect, onCreate, onLookUp }) {
  const { t } = useTranslation();
  const products = useCollection("products");
  const matches = useMemo(() => searchProducts(products, query), [products, query]);

  if (matches.length === 0) {
    const action = TYPED_BARCODE_PATTERN.test(query)
      ? { icon: "barcode-outline", label: t("checkout.lookUp"), onPress: () => onLookUp(query) }
      : { icon: "add", label: t("checkout.addAsNew"), onPress: () => onCreate(query) };
    return <NoMatchState action={action} />;
  }
  return (
    <CardList
      {...LIST_PROPS}
      items={matches}
      renderRow={(product) => <ProductRow product={product} onPress={onSelect} />}
    />
  );
}
