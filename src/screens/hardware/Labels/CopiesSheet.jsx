import { useTranslation } from "react-i18next";
import { object } from "yup";

import FormField from "../../../components/molecules/FormField/FormField";
import { createDecimalField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";
import { MAX_LABELS } from "../../../state/labels";
import FormSheet from "../../shared/FormSheet";
import LabelPreview from "../LabelPreview";

const schema = object({ copies: createDecimalField({ max: MAX_LABELS }) });

/** Previews one `label` and takes a typed number of copies. */
export default function CopiesSheet({ label, size, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema,
    defaultValues: { copies: String(label.copies) },
    onSubmit({ copies }) {
      onSave(copies);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={label.name} submitLabel={t("common.done")} onClose={onClose}>
      <LabelPreview label={label} size={size} />
      <FormField
        selectTextOnFocus
        form={form}
        name="copies"
        label={t("labels.copies")}
        inputMode="numeric"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
