import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "../../atoms/TextField/TextField";

/**
 * Binds the form field `name` to a TextField, or to another `component` that takes `value`,
 * `onChange` and `error`. Further props go to that control.
 */
export default function FormField({ form, name, component: Control, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const message = fieldState.error?.message;
  const error = message && (message.key ? t(message.key, message) : t(message));

  if (Control) return <Control value={value} onChange={onChange} error={error} {...props} />;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}
