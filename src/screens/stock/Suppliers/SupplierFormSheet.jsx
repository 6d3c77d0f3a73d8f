import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";
import { object } from "yup";

import Button from "../../../components/atoms/Button/Button";
import FormField from "../../../components/molecules/FormField/FormField";
import { createTextField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useRegister } from "../../../hooks/useRegister";
import { enqueueOperation, pickChangedFields } from "../../../state/operations";
import FormSheet from "../../shared/FormSheet";

const SCHEMA = object({
  name: createTextField(),
  phone: createTextField({ isRequired: false }),
  note: createTextField({ isRequired: false }),
});

/** Edits `supplier`, or adds one when it is null. `onSave` receives the supplier's id. */
export default function SupplierFormSheet({ supplier, onSave, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { name = "", phone = "", note = "" } = supplier ?? {};
  const form = useAppForm({
    schema: SCHEMA,
    defaultValues: { name, phone, note },
    async onSubmit(values) {
      const id = supplier?.id ?? generateId();
      await enqueueOperation(register, "supplier.save", {
        id,
        ...pickChangedFields(supplier, values),
      });
      onSave?.(id);
      onClose();
    },
  });
  const [handleDelete, isDeleting] = useConfirmedAction(
    {
      title: t("suppliers.deleteTitle", { name }),
      message: t("suppliers.deleteMessage"),
      confirmLabel: t("common.delete"),
    },
    async () => {
      await enqueueOperation(register, "supplier.delete", { id: supplier.id });
      onClose();
    },
  );

  return (
    <FormSheet
      form={form}
      title={t(supplier ? "suppliers.edit" : "suppliers.add")}
      submitLabel={t("common.save")}
      onClose={onClose}
    >
      <FormField autoFocus={!supplier} form={form} name="name" label={t("common.name")} />
      <FormField
        form={form}
        name="phone"
        inputMode="tel"
        label={t("suppliers.phone")}
        placeholder={t("common.optional")}
      />
      <FormField
        form={form}
        name="note"
        label={t("stock.note")}
        placeholder={t("suppliers.notePlaceholder")}
      />
      {supplier && (
        <Button
          isCompact
          variant="danger"
          label={t("suppliers.delete")}
          isBusy={isDeleting}
          onPress={handleDelete}
        />
      )}
    </FormSheet>
  );
}
