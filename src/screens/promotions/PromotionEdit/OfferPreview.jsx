import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";
import { isCountPromotion } from "../../../domain/pricing/countPromotions";
import { calculateOfferExample } from "../../../domain/pricing/offerExample";
import { getLowestPrice } from "../../../domain/products";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection, useStoreSettings } from "../../../hooks/useRegister";
import CostWarning from "./CostWarning";
import ProductWarning from "./ProductWarning";
import { createParamsSchema } from "./promotionForm";

/** The live example price of the form `values`, and the products that gain nothing or lose money. */
export default function OfferPreview({ values }) {
  const { t } = useTranslation();
  const { currencyDecimals, isTaxIncluded } = useStoreSettings();
  const { formatQuantity } = useFormatters();
  const products = useCollection("products");

  const paramsSchema = createParamsSchema(values, currencyDecimals);
  if (!paramsSchema.isValidSync(values.params)) return null;
  const offer = { type: values.type, params: paramsSchema.cast(values.params) };

  if (values.productIds.length === 0) {
    if (offer.type !== "spend_off") return null;
    const { thresholdAmount, discountAmount } = offer.params;
    return (
      <Example
        subject={t("promotions.wholeCart")}
        subtotal={thresholdAmount}
        total={thresholdAmount - discountAmount}
      />
    );
  }

  const examples = values.productIds
    .flatMap((id) => products.get(id) ?? [])
    .map((product) => ({
      product,
      ...calculateOfferExample(offer, product, getLowestPrice(product), isTaxIncluded),
    }));
  const hasSaving = ({ total, subtotal }) => total < subtotal;
  const isUncountable = ({ product }) => product.weighed && isCountPromotion(offer);
  const example = examples.find(hasSaving);

  return (
    <>
      {example && (
        <Example
          subject={t("promotions.exampleSubject", {
            name: example.product.name,
            qty: formatQuantity(example.qty, example.product.mainUnit),
          })}
          subtotal={example.subtotal}
          total={example.total}
        />
      )}
      <ProductWarning messageKey="promotions.weighed" examples={examples.filter(isUncountable)} />
      <ProductWarning
        messageKey="promotions.noSaving"
        examples={examples.filter((other) => !hasSaving(other) && !isUncountable(other))}
      />
      <CostWarning examples={examples} />
    </>
  );
}

function Example({ subject, subtotal, total }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amounts = { subtotal: formatMoney(subtotal), total: formatMoney(total) };
  return (
    <Banner
      tone="success"
      icon="pricetag-outline"
      message={t("promotions.example", { subject, ...amounts })}
    />
  );
}
