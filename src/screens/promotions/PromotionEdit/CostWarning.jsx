import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";
import { multiplyAmount } from "../../../domain/money";
import { useServices } from "../../../hooks/useApp";
import { useIsOnline } from "../../../hooks/useRegister";
import { useServerQuery } from "../../../hooks/useServerQuery";
import ProductWarning from "./ProductWarning";

/** Warns of the `examples`, each `{product, qty, total, tax}`, that sell below cost. */
export default function CostWarning({ examples }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const productIds = examples.map(({ product }) => product.id);
  const query = useServerQuery({
    queryKey: ["productCosts", productIds],
    queryFn: () => api.products.listCosts(productIds),
  });

  if (!query.data && (!isOnline || query.error)) {
    const message = t("promotions.costUnchecked");
    return <Banner tone="info" icon="cloud-offline-outline" message={message} />;
  }

  const costsById = new Map(query.data?.map(({ id, cost }) => [id, cost]));
  const isBelowCost = ({ product, qty, total, tax }) =>
    total - tax < multiplyAmount(costsById.get(product.id) ?? 0, qty);
  return (
    <ProductWarning messageKey="promotions.belowCost" examples={examples.filter(isBelowCost)} />
  );
}
