import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { sortProducts } from "../../../domain/productOrders";
import { searchProducts } from "../../../domain/productSearch";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useCollection } from "../../../hooks/useRegister";
import { useCategories } from "../useCategories";

const SEARCH_DELAY_MS = 60;

/** Holds the search text, filter and order of the list. `alerts` is from `useStockAlerts`. */
export function useProductList(alerts) {
  const { t } = useTranslation();
  const products = useCollection("products");
  const stockLevels = useCollection("stockLevels");
  const categories = useCategories();
  const [query, setQuery] = useState("");
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  const [chosenFilter, setFilter] = useState("all");
  const [order, setOrder] = useState("name");
  const activeCount = useMemo(() => searchProducts(products, "").length, [products]);

  const buildCountedOption = (value, count) =>
    count > 0 ? [{ value, label: t(`products.filters.${value}`, { count }) }] : [];
  const filterOptions = [
    { value: "all", label: t("common.all") },
    ...buildCountedOption("restock", alerts.restockByProductId.size),
    ...buildCountedOption("slow", alerts.slowByProductId.size),
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
    ...buildCountedOption("archived", products.size - activeCount),
  ];
  // A filter disappears with its category, or with the last product that it showed.
  const filter = filterOptions.some(({ value }) => value === chosenFilter) ? chosenFilter : "all";

  const matches = useMemo(() => {
    const results = searchProducts(products, debouncedQuery, { isArchived: filter === "archived" });
    return sortProducts(results.filter(createPredicate(filter, alerts)), order, stockLevels);
  }, [products, debouncedQuery, filter, alerts, order, stockLevels]);

  return {
    isEmpty: products.size === 0,
    activeCount,
    matches,
    query,
    setQuery,
    filter,
    filterOptions,
    setFilter,
    order,
    setOrder,
  };
}

function createPredicate(filter, { restockByProductId, slowByProductId }) {
  if (filter === "all" || filter === "archived") return () => true;
  if (filter === "restock") return ({ id }) => restockByProductId.has(id);
  if (filter === "slow") return ({ id }) => slowByProductId.has(id);
  return ({ categoryId }) => categoryId === filter;
}
