import Button from "../../components/atoms/Button/Button";
import Sheet from "../../components/molecules/Sheet/Sheet";
import { useDiscardConfirmation } from "../../hooks/useDiscardGuard";

/** A Sheet with the submit button of `form` from `useAppForm`. It asks before losing typed text. */
export default function FormSheet({ form, submitLabel, submitValue, onClose, ...props }) {
  const confirmDiscard = useDiscardConfirmation();
  async function handleClose() {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }
  const footer = (
    <Button
      label={submitLabel}
      value={submitValue}
      isBusy={form.isSaving}
      onPress={form.submitForm}
    />
  );
  return <Sheet footer={footer} onClose={handleClose} {...props} />;
}
