/** Names an operation by its kind and, where its payload has them, its subject and amount. */
export function describeOperation(t, { formatMoney }, { type, payload }) {
  const { number, name, total, amount = total } = payload.sale ?? payload;
  const kind = t([`operations.${type}`, "operations.other"]);
  return [kind, number ?? name, amount && formatMoney(amount)].filter(Boolean).join(" · ");
}
