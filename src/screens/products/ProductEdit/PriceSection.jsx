import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Banner from "../../../components/molecules/Banner/Banner";
import FormField from "../../../components/molecules/FormField/FormField";
import Section from "../../../components/molecules/Section/Section";
import { parseAmount, parseDecimal, shiftDecimal } from "../../../domain/numberInput";
import { calculateMargin } from "../../../domain/productPrices";
import { COST_EXTRA_PLACES, TAX_PCT_PLACES } from "../../../domain/productSchema";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsOnline, useStoreSettings } from "../../../hooks/useRegister";
import MoneyField from "../../shared/MoneyField";
import WeighingFields, { usePriceLabel } from "../../shared/WeighingFields";

export default function PriceSection({ form }) {
  const { t } = useTranslation();
  const { isTaxIncluded } = useStoreSettings();
  const isOnline = useIsOnline();
  const { control, costQuery } = form;
  const priceLabel = usePriceLabel(form);
  const isCostLoaded = !costQuery || costQuery.data !== undefined;

  return (
    <Section title={t("products.pricing")}>
      <Card>
        <WeighingFields form={form} />
        <Row gap="md" align="flex-start">
          <MoneyField isFlexible form={form} name="price" label={priceLabel} />
          <MoneyField
            isFlexible
            form={form}
            name="cost"
            label={t("products.cost")}
            readOnly={!isCostLoaded}
            placeholder={isCostLoaded ? t("common.optional") : "…"}
            hint={!isCostLoaded && !isOnline && t("common.needsInternet")}
          />
        </Row>
        {!isCostLoaded && isOnline && costQuery.isError && (
          <Banner
            tone="error"
            message={t("products.costFailed")}
            action={{ label: t("common.retry"), onPress: costQuery.refetch }}
          />
        )}
        <MarginBanner control={control} />
        <FormField
          form={form}
          name="taxPct"
          label={t("products.taxRate")}
          hint={t(isTaxIncluded ? "products.taxIncluded" : "products.taxAdded")}
          inputMode="decimal"
          placeholder="0"
          suffix="%"
        />
      </Card>
    </Section>
  );
}

function MarginBanner({ control }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, parseMoneyInput } = useFormatters();
  const { currencyDecimals, isTaxIncluded } = useStoreSettings();
  const [priceText, costText, taxText] = useWatch({ control, name: ["price", "cost", "taxPct"] });
  const price = parseMoneyInput(priceText);
  const cost = parseAmount(costText, currencyDecimals, COST_EXTRA_PLACES);
  if (price === 0)
    return <Banner tone="info" icon="keypad-outline" message={t("products.variablePrice")} />;
  if (price === null || cost === null) return null;

  const taxPct = (isTaxIncluded && parseDecimal(taxText, TAX_PCT_PLACES)) || 0;
  const { profit, marginPct } = calculateMargin(price, cost, shiftDecimal(taxPct, -2));
  const values = { amount: formatMoney(Math.abs(profit)), percent: formatPercent(marginPct) };
  return profit < 0 ? (
    <Banner icon="trending-down" message={t("products.loss", values)} />
  ) : (
    <Banner tone="success" icon="trending-up" message={t("products.margin", values)} />
  );
}
