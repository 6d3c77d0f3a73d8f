import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import CardList from "../../../../components/molecules/CardList/CardList";
import NoMatchState from "../../../../components/molecules/NoMatchState/NoMatchState";
import { searchProducts } from "../../../../domain/productSearch";
import { useDebouncedValue } from "../../../../hooks/useDebouncedValue";
import { useCollection } from "../../../../hooks/useRegister";
import ProductRow from "../../../shared/ProductRow";

// Longer than the gap between a scanner's keys, so that a scan runs no search.
const SEARCH_DELAY_MS = 60;
// Results are rarely scrolled, so one pass draws a screenful and little is mounted beyond it.
const LIST_PROPS = { overrideProps: { initialDrawBatchSize: 10 }, drawDistance: 100 };

export default function SearchResults({ query, onSelect, onCreate }) {
  const { t } = useTranslation();
  const products = useCollection("products");
  const settledQuery = useDebouncedValue(query, SEARCH_DELAY_MS, "");
  const matches = useMemo(
    () => settledQuery && searchProducts(products, settledQuery),
    [products, settledQuery],
  );

  if (!matches) return null;
  if (matches.length === 0) {
    const action = { icon: "add", label: t("checkout.addAsNew"), onPress: () => onCreate(query) };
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
