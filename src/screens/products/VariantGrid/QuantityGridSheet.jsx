import { useTranslation } from "react-i18next";
import { object } from "yup";

import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import FormSheet from "../../shared/FormSheet";
import QuantityGrid, { createQuantityGridField, mapVariantsById } from "./QuantityGrid";

/**
 * Edits one quantity for each of `variants`. Further props go to its FormSheet.
 * @param {object} props
 * @param {(variant: object) => number | null} props.getQty The initial quantity; null is empty.
 * @param {(changes: {id: string, qty: number | null}[]) => unknown} props.onSave
 */
export default function QuantityGridSheet({
  variants,
  weighed,
  getQty,
  onSave,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const form = useAppForm({
    schema: object({ quantities: createQuantityGridField(variants, weighed) }),
    defaultValues: {
      quantities: mapVariantsById(variants, (variant) => formatDecimalInput(getQty(variant))),
    },
    async onSubmit({ quantities }) {
      const changes = variants
        .filter((variant) => quantities[variant.id] !== getQty(variant))
        .map(({ id }) => ({ id, qty: quantities[id] }));
      if (changes.length > 0) await onSave(changes);
      props.onClose();
    },
  });

  return (
    <FormSheet form={form} submitLabel={t("common.save")} {...props}>
      {children}
      <QuantityGrid form={form} name="quantities" variants={variants} weighed={weighed} />
    </FormSheet>
  );
}
