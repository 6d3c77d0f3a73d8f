/** Returns the user's wording for an AppError or a server refusal. */
export function describeError(t, error) {
  return t([`errors.${error.code}`, "errors.unknown"], error.details ?? {});
}
