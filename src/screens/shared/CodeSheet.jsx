import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

import Button from "../../components/atoms/Button/Button";
import FormField from "../../components/molecules/FormField/FormField";
import Sheet from "../../components/molecules/Sheet/Sheet";
import { formatPhone } from "../../domain/phones";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useApp";
import { useAppForm } from "../../hooks/useAppForm";

const schema = object({
  code: string()
    .transform((text) => text.normalize("NFKC").trim())
    .matches(/^\d{6}$/, "errors.invalid_code"),
});

/** Sends a sign-in code to `phone` when it opens, and passes the typed code to `onCode`. */
export default function CodeSheet({ phone, submitLabel, submitVariant, onCode, onClose }) {
  const { t, i18n } = useTranslation();
  const { api } = useServices();
  const form = useAppForm({
    schema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => onCode(code),
  });
  const [handleSend, isSending] = useAction(() =>
    api.auth.requestCode({ phone, language: i18n.language }),
  );
  const sendFirstCode = useEffectEvent(handleSend);
  useEffect(() => {
    sendFirstCode();
  }, []);

  return (
    <Sheet
      title={t("auth.codeTitle")}
      subtitle={t("auth.codeMessage", { phone: formatPhone(phone) })}
      footer={
        <Button
          variant={submitVariant}
          label={submitLabel}
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      }
      onClose={onClose}
    >
      <FormField
        autoFocus
        form={form}
        name="code"
        label={t("auth.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button
        variant="plain"
        isCompact
        label={t("auth.resend")}
        isBusy={isSending}
        onPress={handleSend}
      />
    </Sheet>
  );
}
