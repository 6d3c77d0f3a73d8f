import { useTranslation } from "react-i18next";

import { getCountedStock, listActiveVariants } from "../../domain/products";
import { useCollection } from "../../hooks/useRegister";
import { useRouteNames } from "../../hooks/useRouteNames";

/** Returns ListRow props for the screens about a saved `product` that the role may open. */
export function useProductLinks(product, openRoute) {
  const { t } = useTranslation();
  const routeNames = useRouteNames();
  const stockLevels = useCollection("stockLevels");
  if (!product) return [];

  const variants = listActiveVariants(product);
  const stockLabels = variants
    .map((variant) => ({ variantId: variant.id, copies: getCountedStock([variant], stockLevels) }))
    .filter(({ copies }) => copies > 0);
  // Garments each carry a tag, where other goods share one shelf label.
  const isTaggedByUnit = variants.length > 1 && !product.weighed && stockLabels.length > 0;
  return [
    routeNames.includes("Labels") && {
      icon: "print-outline",
      title: t("products.printLabels"),
      hasChevron: true,
      onPress: () => openRoute("Labels", { productIds: [product.id] }),
    },
    routeNames.includes("Labels") &&
      isTaggedByUnit && {
        icon: "pricetags-outline",
        title: t("products.labelStock"),
        hasChevron: true,
        onPress: () => openRoute("Labels", { items: stockLabels }),
      },
    routeNames.includes("StockRecords") &&
      variants.length === 1 && {
        icon: "time-outline",
        title: t("products.stockHistory"),
        hasChevron: true,
        onPress: () => openRoute("StockRecords", { variantId: variants[0].id }),
      },
  ].filter(Boolean);
}
