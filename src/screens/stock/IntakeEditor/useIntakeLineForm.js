import { object } from "yup";

import {
  createAmountField,
  createDecimalField,
  createQuantityField,
} from "../../../domain/formFields";
import { listActiveVariants } from "../../../domain/products";
import { COST_EXTRA_PLACES } from "../../../domain/productSchema";
import { findLineProblem, sumAllocations } from "../../../domain/stock/intakeLines";
import { listIntakeUnits } from "../../../domain/stock/intakeUnits";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import { createQuantityGridField, mapVariantsById } from "../../products/VariantGrid/QuantityGrid";

/** The form for a matched line. `editedLine` is the line as typed so far, with null for bad text. */
export function useIntakeLineForm(line, product, onSave) {
  const { currencyDecimals } = useStoreSettings();
  const { formatDecimalInput, formatMoneyInput } = useFormatters();
  const splitVariants = line.variantId ? [] : listActiveVariants(product);
  const findFactor = (name) => listIntakeUnits(product).find(({ unit }) => unit === name)?.factor;
  // Without a note's quantity or a pack count to check against, the grid alone gives the quantity.
  const isQtySummed = (unit) =>
    splitVariants.length > 0 && !line.noteName && findFactor(unit) === 1;

  const schema = object({
    qty: createQuantityField({ weighed: true, isRequired: false }).when("unit", ([unit], field) =>
      isQtySummed(unit) ? field.transform(() => null) : field.required("validation.required"),
    ),
    factor: createDecimalField({ isRequired: false, min: 1 }).when("unit", ([unit], field) =>
      findFactor(unit) ? field : field.required("validation.required"),
    ),
    cost: createAmountField(currencyDecimals, {
      isRequired: false,
      extraPlaces: COST_EXTRA_PLACES,
    }),
    split: createQuantityGridField(splitVariants, product.weighed),
  });

  function buildLine({ qty, unit, factor, cost, split }) {
    const allocations = splitVariants
      .map(({ id }) => ({ variantId: id, qty: split[id] }))
      .filter((allocation) => allocation.qty > 0);
    return {
      ...line,
      unit,
      qty: (isQtySummed(unit) ? sumAllocations(allocations) : qty) || null,
      factor: findFactor(unit) ?? (factor || null),
      cost: Number.isNaN(cost) ? null : cost,
      allocations,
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
      split: mapVariantsById(splitVariants, ({ id }) =>
        formatDecimalInput(line.allocations.find(({ variantId }) => variantId === id)?.qty),
      ),
    },
    onSubmit(values) {
      const savedLine = buildLine(values);
      const problem = findLineProblem(savedLine, product);
      if (problem) form.setError("root", { message: problem });
      else onSave(savedLine, product);
    },
  });

  const editedLine = buildLine(schema.cast(form.watch(), { assert: false }));
  return {
    ...form,
    editedLine,
    splitVariants,
    isQtySummed: isQtySummed(editedLine.unit),
    isCustomUnit: !findFactor(editedLine.unit),
  };
}
