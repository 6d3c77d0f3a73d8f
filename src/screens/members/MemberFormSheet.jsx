import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";
import { object, string } from "yup";

import Button from "../../components/atoms/Button/Button";
import DateField from "../../components/molecules/DateField/DateField";
import FormField from "../../components/molecules/FormField/FormField";
import { createTextField } from "../../domain/formFields";
import { formatPhone, normalizePhone } from "../../domain/phones";
import { useAppForm } from "../../hooks/useAppForm";
import { useCollection, useRegister, useStoreSettings } from "../../hooks/useRegister";
import { useToday } from "../../hooks/useToday";
import { enqueueOperation, pickChangedFields } from "../../state/operations";
import FormSheet from "../shared/FormSheet";

/** Edits `member`, or adds one whose name or phone starts as `searchText`. */
export default function MemberFormSheet({ member, searchText = "", onSaved, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { country } = useStoreSettings();
  const today = useToday();
  const members = useCollection("members");
  const isPhoneSearch = /\d/.test(searchText);
  const hasSearchedName = searchText !== "" && !isPhoneSearch;

  function validatePhone(text, { createError }) {
    const phone = normalizePhone(text, country);
    if (!phone) return createError({ message: "validation.phone" });
    const duplicate = [...members.values()].find(
      (other) => other.phone === phone && other.id !== member?.id,
    );
    return (
      !duplicate || createError({ message: { key: "members.phoneInUse", name: duplicate.name } })
    );
  }

  const form = useAppForm({
    schema: object({
      name: createTextField(),
      phone: string().test(validatePhone),
      birthday: string().test("past", "members.futureBirthday", (day) => day <= today),
    }),
    defaultValues: member
      ? {
          name: member.name,
          phone: formatPhone(member.phone, country),
          birthday: member.birthday ?? "",
        }
      : { name: "", phone: "", birthday: "", [isPhoneSearch ? "phone" : "name"]: searchText },
    async onSubmit({ name, phone, birthday }) {
      const id = member?.id ?? generateId();
      const values = { name, phone: normalizePhone(phone, country), birthday: birthday || null };
      await enqueueOperation(register, "member.save", { id, ...pickChangedFields(member, values) });
      onClose();
      onSaved?.(id);
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(member ? "members.editMember" : "members.newMember")}
      submitLabel={t("members.saveMember")}
      onClose={onClose}
    >
      <FormField
        autoFocus={!hasSearchedName}
        form={form}
        name="name"
        label={t("common.name")}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <FormField
        autoFocus={hasSearchedName}
        form={form}
        name="phone"
        label={t("auth.phone")}
        inputMode="tel"
        onSubmitEditing={form.submitForm}
      />
      <FormField
        form={form}
        name="birthday"
        component={DateField}
        label={t("members.birthday")}
        hint={t("common.optional")}
      />
      {Boolean(form.watch("birthday")) && (
        <Button
          variant="plain"
          isCompact
          label={t("members.clearBirthday")}
          onPress={() => form.changeValue("birthday", "")}
        />
      )}
    </FormSheet>
  );
}
