import { useTranslation } from "react-i18next";
import { object } from "yup";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import FormField from "../../../components/molecules/FormField/FormField";
import { createDecimalField, createTextField } from "../../../domain/formFields";
import { useAppForm } from "../../../hooks/useAppForm";

const PRINTER_PORT = "9100";
// An IPv4 address, or a host name that starts with a letter.
const HOST_PATTERN = /^(((25[0-5]|2[0-4]\d|1?\d?\d)(\.(?!$)|$)){4}|[a-z][a-z\d.-]*)$/i;

const schema = object({
  address: createTextField().matches(HOST_PATTERN, "devices.invalidAddress"),
  port: createDecimalField({ min: 1, max: 65535 }),
});

export default function NetworkForm({ kind, onConnect }) {
  const { t } = useTranslation();
  const isScale = kind === "scale";
  const form = useAppForm({
    schema,
    defaultValues: { address: "", port: isScale ? "" : PRINTER_PORT },
    onSubmit: ({ address, port }) => onConnect({ address, port, name: address }),
  });

  return (
    <>
      <Card>
        <FormField
          form={form}
          name="address"
          label={t("devices.address")}
          hint={t(isScale ? "devices.scaleAddressHint" : "devices.printerAddressHint")}
          placeholder="192.168.1.50"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
        <FormField
          form={form}
          name="port"
          label={t("devices.port")}
          inputMode="numeric"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Button label={t("devices.connect")} isBusy={form.isSaving} onPress={form.submitForm} />
    </>
  );
}
