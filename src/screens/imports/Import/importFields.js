// A field such as "option2_value" or "unit1_price" belongs to a numbered group of columns.
const NUMBERED_FIELD = /^([a-z]+)(\d+)_([a-z]+)$/;

/** `field` is "" for a column that is not imported. */
export function getFieldLabel(t, field) {
  const [, group, number, part] = field.match(NUMBERED_FIELD) ?? [];
  if (group) return t(`imports.fields.${group}_${part}`, { number });
  return t(field ? `imports.fields.${field}` : "imports.unused");
}

/** Returns the report's fields, with a numbered group only once it or the one before is in use. */
export function listOfferedFields({ availableFields, columns }) {
  const isInUse = (group, number) =>
    columns.some(({ field }) => field.startsWith(`${group}${number}_`));
  return availableFields.filter((field) => {
    const [, group, number] = field.match(NUMBERED_FIELD) ?? [];
    return !group || number === "1" || isInUse(group, number) || isInUse(group, number - 1);
  });
}
