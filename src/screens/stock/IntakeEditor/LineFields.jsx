import { useTranslation } from "react-i18next";

import Row from "../../../components/atoms/Row/Row";
import Banner from "../../../components/molecules/Banner/Banner";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { MAX_QTY } from "../../../domain/limits";
import { suggestQty } from "../../../domain/stock/intakeLines";
import { findCostRise } from "../../../domain/stock/intakes";
import { getCustomUnit, listIntakeUnits } from "../../../domain/stock/intakeUnits";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import MoneyField from "../../shared/MoneyField";
import QuantityField from "../parts/QuantityField";
import VariantSplit from "./VariantSplit";

/** The fields of `form` from `useIntakeLineForm`, with a banner for each flag of `line`. */
export default function LineFields({ form, line, product, previousCost }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatUnit } = useFormatters();
  const { isTaxIncluded } = useStoreSettings();
  const { editedLine } = form;
  const costRise = findCostRise(editedLine, product, previousCost, isTaxIncluded);
  const units = [...listIntakeUnits(product), { unit: getCustomUnit(line, product) }];
  const unitOptions = units.map(({ unit, factor }) => ({
    value: unit,
    label: formatUnit(unit),
    subtitle: factor > 1 && `${factor} ${formatUnit(product.mainUnit, factor)}`,
  }));
  const getTone = (...flags) =>
    flags.some((flag) => line.flags.includes(flag)) ? "warning" : undefined;

  return (
    <>
      <Row align="flex-start">
        {!form.isQtySummed && (
          <FormField
            isFlexible
            selectTextOnFocus
            form={form}
            name="qty"
            inputMode="decimal"
            label={t("common.quantity")}
            tone={getTone("amountMismatch", "qtyDerived")}
          />
        )}
        <FormField
          isFlexible
          form={form}
          name="unit"
          component={SelectField}
          label={t("intakes.unit")}
          options={unitOptions}
        />
        <MoneyField
          isFlexible
          form={form}
          name="cost"
          label={t("intakes.cost")}
          tone={getTone("costDerived")}
        />
      </Row>
      {form.isCustomUnit && (
        <QuantityField
          form={form}
          name="factor"
          product={product}
          label={t("intakes.factor", { unit: formatUnit(editedLine.unit) })}
        />
      )}
      {form.splitVariants.length > 0 && <VariantSplit form={form} product={product} />}
      <ProblemBanner form={form} line={line} product={product} />
      {costRise && (
        <Banner
          tone="info"
          icon="trending-up"
          message={t("intakes.costRise", {
            previousCost: formatMoney(costRise.previousCost),
            cost: formatMoney(costRise.cost),
            price: formatMoney(costRise.price),
            margin: formatPercent(costRise.marginPct),
          })}
        />
      )}
    </>
  );
}

function ProblemBanner({ form, line, product }) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatMoney, formatNumber, formatQuantity } = useFormatters();
  const refusedProblem = form.formState.errors.root?.message;
  const values = { amount: formatMoney(line.amount ?? 0), max: formatNumber(MAX_QTY) };
  const describeProblem = (problem) => t(`intakes.problems.${problem}`, values);
  if (refusedProblem) return <Banner tone="error" message={describeProblem(refusedProblem)} />;

  const qty = suggestQty(line, product);
  function applySuggestion() {
    form.changeValue("qty", formatDecimalInput(qty));
    if (line.flags.length === 1) form.submitForm();
  }

  return line.flags.map((flag) =>
    flag === "amountMismatch" && qty ? (
      <Banner
        key={flag}
        message={t("intakes.suggestion", { ...values, qty: formatQuantity(qty, line.unit) })}
        action={{
          label: t("intakes.useQty", { qty: formatNumber(qty) }),
          onPress: applySuggestion,
        }}
      />
    ) : (
      <Banner key={flag} message={describeProblem(flag)} />
    ),
  );
}
