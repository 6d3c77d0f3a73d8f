import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import FormField from "../../../components/molecules/FormField/FormField";
import { createPhoneField } from "../../../domain/formFields";
import { useSessionState } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import { useStoreSettings } from "../../../hooks/useRegister";
import CodeSheet from "../../shared/CodeSheet";
import FormSheet from "../../shared/FormSheet";
import NewPinSheet from "./NewPinSheet";

/** Takes a staff member's phone, code and new PIN, then calls `onSignedIn(grant, pin)`. */
export default function ColleagueSignIn({ onSignedIn, onClose }) {
  const { t } = useTranslation();
  const store = useStoreSettings();
  const verifyCode = useSessionState((state) => state.verifyCode);
  const [phone, setPhone] = useState(null);
  const [grant, setGrant] = useState(null);
  const form = useAppForm({
    schema: object({ phone: createPhoneField(store.country) }),
    defaultValues: { phone: "" },
    onSubmit: (values) => setPhone(values.phone),
  });

  if (grant)
    return (
      <NewPinSheet
        subtitle={t("staff.pinHint")}
        onChosen={(pin) => onSignedIn(grant, pin)}
        onClose={onClose}
      />
    );
  if (phone) {
    const handleCode = (code) => verifyCode({ phone, code, storeId: store.id }).then(setGrant);
    return (
      <CodeSheet
        phone={phone}
        submitLabel={t("auth.signIn")}
        onCode={handleCode}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet
      form={form}
      title={t("staff.signInByPhone")}
      submitLabel={t("auth.sendCode")}
      onClose={onClose}
    >
      <FormField autoFocus form={form} name="phone" label={t("auth.phone")} inputMode="tel" />
    </FormSheet>
  );
}
