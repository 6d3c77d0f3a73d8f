import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";
import { multiplyAmount } from "../../../domain/money";
import { calculateOfferExample } from "../../../domain/pricing/offerExample";
import { getLowestPrice } from "../../../domain/products";
import { useServices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection, useIsOnline, useStoreSettings } from "../../../hooks/useRegister";
import { useServerQuery } from "../../../hooks/useServerQuery";
import { createParamsSchema } from "./promotionForm";

/** The live example price of the form `values`, and the warning for a price below cost. */
export default function OfferPreview({ values }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const { currencyDecimals, isTaxIncluded } = useStoreSettings();
  const { formatMoney, formatQuantity } = useFormatters();
  const products = useCollection("products");
  const { productIds } = values;
  const costQuery = useServerQuery({
    queryKey: ["productCosts", productIds],
    queryFn: () => api.products.listCosts(productIds),
    isEnabled: productIds.length > 0,
  });

  const paramsSchema = createParamsSchema(values, currencyDecimals);
  if (!paramsSchema.isValidSync(values.params)) return null;
  const offer = { type: values.type, params: paramsSchema.cast(values.params) };
  const getExample = (product) =>
    calculateOfferExample(offer, product, getLowestPrice(product), isTaxIncluded);
  const renderExample = (subject, subtotal, total) => (
    <Banner
      tone={total < subtotal ? "success" : "warning"}
      icon="pricetag-outline"
      message={t(total < subtotal ? "promotions.example" : "promotions.noSaving", {
        subject,
        total: formatMoney(total),
        subtotal: formatMoney(subtotal),
      })}
    />
  );

  const firstProduct = products.get(productIds[0]);
  if (!firstProduct) {
    const { thresholdAmount, discountAmount } = offer.params;
    return thresholdAmount
      ? renderExample(t("promotions.wholeCart"), thresholdAmount, thresholdAmount - discountAmount)
      : null;
  }

  const lossIds = (costQuery.data ?? [])
    .filter(({ id, cost }) => {
      const example = cost !== null && products.has(id) && getExample(products.get(id));
      return example && example.total - example.tax < multiplyAmount(cost, example.qty);
    })
    .map(({ id }) => id);
  const { qty, subtotal, total } = getExample(firstProduct);

  return (
    <>
      {renderExample(
        `${firstProduct.name}, ${formatQuantity(qty, firstProduct.mainUnit)}`,
        subtotal,
        total,
      )}
      {lossIds.length > 0 && (
        <Banner
          icon="warning-outline"
          message={t("promotions.belowCost", {
            count: lossIds.length,
            name: products.get(lossIds[0]).name,
          })}
        />
      )}
      {!costQuery.data && (!isOnline || costQuery.error) && (
        <Banner tone="info" icon="cloud-offline-outline" message={t("promotions.costUnchecked")} />
      )}
    </>
  );
}
