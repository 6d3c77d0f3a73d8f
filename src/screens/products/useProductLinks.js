import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { listActiveVariants } from "../../domain/products";
import { useRouteNames } from "../../hooks/useRouteNames";

/** Returns ListRow props for the screens about a saved `product` that the role may open. */
export function useProductLinks(product) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeNames = useRouteNames();
  if (!product) return [];

  const variants = listActiveVariants(product);
  return [
    routeNames.includes("Labels") && {
      icon: "print-outline",
      title: t("products.printLabels"),
      hasChevron: true,
      onPress: () => navigation.navigate("Labels", { productIds: [product.id] }),
    },
    routeNames.includes("StockRecords") &&
      variants.length === 1 && {
        icon: "time-outline",
        title: t("products.stockHistory"),
        hasChevron: true,
        onPress: () => navigation.navigate("StockRecords", { variantId: variants[0].id }),
      },
  ].filter(Boolean);
}
