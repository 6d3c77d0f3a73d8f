import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";

import { useAction } from "./useAction";

/** A react-hook-form form whose `submitForm` validates with `schema` and calls `onSubmit` once. */
export function useAppForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  const [submitForm, isSaving] = useAction((...args) =>
    form.handleSubmit((values) => onSubmit(values, ...args))(),
  );

  /** Sets a field as typing would. */
  const changeValue = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });

  return { ...form, changeValue, submitForm, isSaving, isDirty: form.formState.isDirty };
}
