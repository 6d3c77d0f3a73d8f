import { object } from "yup";

import {
  createAmountField,
  createDecimalField,
  createQuantityField,
} from "../../../domain/formFields";
import { listActiveVariants } from "../../../domain/products";
import { COST_EXTRA_PLACES } from "../../../domain/productSchema";
import { findLineProblem } from "../../../domain/stock/intakeLines";
import { listIntakeUnits } from "../../../domain/stock/intakeUnits";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";

/** The form for a matched line. `editedLine` is the line as typed so far, with null for bad text. */
export function useIntakeLineForm(line, product, onSave) {
  const { currencyDecimals } = useStoreSettings();
  const { formatDecimalInput, formatMoneyInput } = useFormatters();
  const splitVariants = line.variantId ? [] : listActiveVariants(product);
  const mapVariants = (getValue) =>
    Object.fromEntries(splitVariants.map(({ id }) => [id, getValue(id)]));
  const findFactor = (name) => listIntakeUnits(product).find(({ unit }) => unit === name)?.factor;

  const schema = object({
    qty: createQuantityField({ weighed: true }),
    factor: createDecimalField({ isRequired: false, min: 1 }).when("unit", ([unit], field) =>
      findFactor(unit) ? field : field.required("validation.required"),
    ),
    cost: createAmountField(currencyDecimals, {
      isRequired: false,
      extraPlaces: COST_EXTRA_PLACES,
    }),
    split: object(
      mapVariants(() =>
        createQuantityField({ weighed: product.weighed, isZeroAllowed: true, isRequired: false }),
      ),
    ),
  });

  function buildLine({ qty, unit, factor, cost, split }) {
    const allocations = Object.entries(split).map(([variantId, splitQty]) => ({
      variantId,
      qty: splitQty,
    }));
    return {
      ...line,
      unit,
      qty: qty || null,
      factor: findFactor(unit) ?? (factor || null),
      cost: Number.isNaN(cost) ? null : cost,
      allocations: allocations.filter((allocation) => allocation.qty > 0),
      flags: [],
    };
  }

  const form = useAppForm({
    schema,
    defaultValues: {
      qty: formatDecimalInput(line.qty),
      unit: line.unit,
      factor: findFactor(line.unit) ? "" : formatDecimalInput(line.factor),
      cost: formatMoneyInput(line.cost),
      split: mapVariants((id) =>
        formatDecimalInput(line.allocations.find(({ variantId }) => variantId === id)?.qty),
      ),
    },
    onSubmit(values) {
      const savedLine = buildLine(values);
      const problem = findLineProblem(savedLine, product);
      if (problem) form.setError("root", { message: problem });
      else onSave(savedLine);
    },
  });

  const editedLine = buildLine(schema.cast(form.watch(), { assert: false }));
  return { ...form, editedLine, splitVariants, isCustomUnit: !findFactor(editedLine.unit) };
}
