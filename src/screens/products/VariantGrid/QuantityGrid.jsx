import { useWatch } from "react-hook-form";
import { object } from "yup";

import FormField from "../../../components/molecules/FormField/FormField";
import { createQuantityField } from "../../../domain/formFields";
import { getVariantLabel } from "../../../domain/products";
import { buildMatrixRows } from "../../../domain/variantMatrix";
import { useStyles } from "./styles";
import VariantGrid from "./VariantGrid";

// Five sizes fit a card on a 360 dp screen.
const MIN_CELL_WIDTH = 60;

/** Returns an object with the result of `getValue(variant)` under each variant's id. */
export function mapVariantsById(variants, getValue) {
  return Object.fromEntries(variants.map((variant) => [variant.id, getValue(variant)]));
}

/** Gives a quantity by variant id, with null for an empty field. */
export function createQuantityGridField(variants, weighed) {
  const field = createQuantityField({ weighed, isZeroAllowed: true, isRequired: false });
  return object(mapVariantsById(variants, () => field));
}

/** A quantity field for each of `variants`, bound to `${name}.${variant.id}` in `form`. */
export default function QuantityGrid({ form, name, variants, weighed }) {
  const styles = useStyles();
  const texts = useWatch({ control: form.control, name });
  const orderedVariants = buildMatrixRows(variants).flatMap((row) =>
    row.cells.flatMap((cell) => cell.variants),
  );

  function renderVariant(variant) {
    const nextVariant = orderedVariants[orderedVariants.indexOf(variant) + 1];
    const nextKeyProps = nextVariant && {
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => form.setFocus(`${name}.${nextVariant.id}`),
    };
    return (
      <FormField
        key={variant.id}
        selectTextOnFocus
        form={form}
        name={`${name}.${variant.id}`}
        // A variant that was added after the form opened has no default value.
        value={texts[variant.id] ?? ""}
        inputMode={weighed ? "decimal" : "numeric"}
        placeholder="–"
        aria-label={getVariantLabel(variant)}
        style={styles.input}
        {...nextKeyProps}
      />
    );
  }

  return (
    <VariantGrid variants={variants} minCellWidth={MIN_CELL_WIDTH} renderVariant={renderVariant} />
  );
}
