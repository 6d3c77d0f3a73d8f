import { useTranslation } from "react-i18next";
import { object } from "yup";

import Button from "../../../components/atoms/Button/Button";
import { createQuantityField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import FormSheet from "../../shared/FormSheet";
import QuantityField from "../parts/QuantityField";
import { findVariantLabel } from "../parts/variantText";

/** `qty` is undefined for a variant that is not in the count yet. */
export default function CountQuantitySheet({ product, variantId, qty, onSave, onRemove, onClose }) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const form = useAppForm({
    schema: object({ qty: createQuantityField({ weighed: product.weighed, isZeroAllowed: true }) }),
    defaultValues: { qty: formatDecimalInput(qty) },
    onSubmit: (values) => onSave(values.qty),
  });
  return (
    <FormSheet
      form={form}
      title={product.name}
      subtitle={findVariantLabel(product, variantId)}
      submitLabel={t("common.save")}
      onClose={onClose}
    >
      <QuantityField
        autoFocus
        form={form}
        product={product}
        label={t("counts.onShelf")}
        onSubmitEditing={form.submitForm}
      />
      {qty !== undefined && (
        <Button isCompact variant="danger" label={t("counts.remove")} onPress={onRemove} />
      )}
    </FormSheet>
  );
}
