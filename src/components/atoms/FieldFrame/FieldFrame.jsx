import AppText from "../AppText/AppText";
import Stack from "../Stack/Stack";

/** The label above a form control, and its error or hint below it. */
export default function FieldFrame({ label, error, hint, isFlexible, children }) {
  return (
    <Stack gap="xs" isFlexible={isFlexible}>
      {Boolean(label) && (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error || hint) && (
        <AppText variant="caption" color={error ? "error" : "secondary"} role={error && "alert"}>
          {error || hint}
        </AppText>
      )}
    </Stack>
  );
}
