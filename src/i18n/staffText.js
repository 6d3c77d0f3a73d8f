/** Returns the name of `staff`, or the role of one who has none, as a new store's owner. */
export function describeStaff(t, staff) {
  if (!staff) return "";
  return staff.name || t(`roles.${staff.role}`);
}
