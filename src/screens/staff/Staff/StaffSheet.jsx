import { useTranslation } from "react-i18next";
import { object } from "yup";

import FieldFrame from "../../../components/atoms/FieldFrame/FieldFrame";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import FormField from "../../../components/molecules/FormField/FormField";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { createPhoneField, createTextField } from "../../../domain/formFields";
import { useNotices, useServices } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import { useStoreSettings } from "../../../hooks/useRegister";
import { pickChangedFields } from "../../../state/operations";
import FormSheet from "../../shared/FormSheet";

const ROLES = ["cashier", "clerk", "owner"];

/** Edits `staffMember`, or invites a new one. */
export default function StaffSheet({ staffMember, onSaved, onClose }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useNotices();
  const { country } = useStoreSettings();

  const form = useAppForm({
    schema: object({
      name: createTextField(),
      phone: createPhoneField(country),
    }),
    defaultValues: staffMember ?? { name: "", phone: "", role: ROLES[0] },
    async onSubmit(values) {
      if (staffMember)
        await api.staff.updateStaffMember(staffMember.id, pickChangedFields(staffMember, values));
      else await api.staff.inviteStaffMember(values);
      showToast(t(staffMember ? "common.saved" : "staff.invitedToast", { name: values.name }));
      onClose();
      onSaved();
    },
  });
  const roleOptions = ROLES.map((value) => ({ value, label: t(`roles.${value}`) }));

  return (
    <FormSheet
      form={form}
      title={t(staffMember ? "staff.edit" : "staff.invite")}
      submitLabel={t(staffMember ? "common.save" : "staff.addInvitation")}
      onClose={onClose}
    >
      <FormField
        autoFocus={!staffMember}
        form={form}
        name="name"
        label={t("common.name")}
        autoCapitalize="words"
      />
      {!staffMember && (
        <FormField
          form={form}
          name="phone"
          label={t("auth.phone")}
          hint={t("staff.phoneHint")}
          inputMode="tel"
        />
      )}
      <FieldFrame label={t("staff.role")} hint={t(`staff.roleHints.${form.watch("role")}`)}>
        <FormField form={form} name="role" component={ChipRow} options={roleOptions} />
      </FieldFrame>
      {staffMember && (
        <FormField
          form={form}
          name="active"
          component={SwitchRow}
          label={t("staff.active")}
          hint={t("staff.activeHint")}
        />
      )}
    </FormSheet>
  );
}
