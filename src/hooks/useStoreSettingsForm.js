import { useTranslation } from "react-i18next";

import { enqueueOperation, pickChangedFields } from "../state/operations";
import { useNotices } from "./useApp";
import { useAppForm } from "./useAppForm";
import { useDiscardGuard } from "./useDiscardGuard";
import { useRegister } from "./useRegister";

/** The form of a settings screen: saves the store fields that were edited, then goes back. */
export function useStoreSettingsForm({
  schema,
  defaultValues,
  convertValues = (values) => values,
}) {
  const { t } = useTranslation();
  const register = useRegister();
  const { showToast } = useNotices();
  const form = useAppForm({ schema, defaultValues, onSubmit: saveSettings });
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function saveSettings(values) {
    const initialSettings = convertValues(schema.cast(form.formState.defaultValues));
    await enqueueOperation(
      register,
      "store.update",
      pickChangedFields(initialSettings, convertValues(values)),
    );
    showToast(t("common.saved"));
    leaveScreen();
  }

  return form;
}
