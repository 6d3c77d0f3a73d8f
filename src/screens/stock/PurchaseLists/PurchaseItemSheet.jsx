import { useTranslation } from "react-i18next";
import { object } from "yup";

import Button from "../../../components/atoms/Button/Button";
import FormField from "../../../components/molecules/FormField/FormField";
import { createQuantityField } from "../../../domain/formFields";
import { useAction } from "../../../hooks/useAction";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import FormSheet from "../../shared/FormSheet";
import QuantityField from "../parts/QuantityField";
import { findVariantLabel } from "../parts/variantText";
import SupplierField from "../Suppliers/SupplierField";

export default function PurchaseItemSheet({ item, onSave, onClose }) {
  const { id, product, supplierId } = item;
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();

  async function saveItem(values) {
    await onSave([{ id, supplierId, ...values }]);
    onClose();
  }
  const [handleRemove, isRemoving] = useAction(() => saveItem({ qty: 0 }));
  const form = useAppForm({
    schema: object({ qty: createQuantityField({ weighed: product.weighed }) }),
    defaultValues: { qty: formatDecimalInput(item.qty), supplierId },
    onSubmit: saveItem,
  });

  return (
    <FormSheet
      form={form}
      title={product.name}
      subtitle={findVariantLabel(product, id)}
      submitLabel={t("common.save")}
      onClose={onClose}
    >
      <QuantityField autoFocus form={form} product={product} />
      <FormField
        form={form}
        name="supplierId"
        component={SupplierField}
        label={t("suppliers.supplier")}
      />
      {item.qty !== null && (
        <Button
          isCompact
          variant="danger"
          label={t("common.remove")}
          isBusy={isRemoving}
          onPress={handleRemove}
        />
      )}
    </FormSheet>
  );
}
