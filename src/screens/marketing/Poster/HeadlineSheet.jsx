import { useTranslation } from "react-i18next";
import { object } from "yup";

import FormField from "../../../components/molecules/FormField/FormField";
import { createTextField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";
import FormSheet from "../../shared/FormSheet";

const MAX_HEADLINE_LENGTH = 80;
const schema = object({
  headline: createTextField({ isRequired: false, maxLength: MAX_HEADLINE_LENGTH }),
});

export default function HeadlineSheet({ headline, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema,
    defaultValues: { headline },
    onSubmit(values) {
      onClose();
      onChange(values.headline);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("posters.editHeadline")}
      submitLabel={t("posters.update")}
      onClose={onClose}
    >
      <FormField
        autoFocus
        selectTextOnFocus
        form={form}
        name="headline"
        label={t("posters.headline")}
        hint={t("posters.headlineHint")}
        returnKeyType="done"
        onSubmitEditing={() => form.submitForm()}
      />
    </FormSheet>
  );
}
