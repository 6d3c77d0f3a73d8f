export function findOpenShift(shifts, registerId) {
  for (const shift of shifts.values()) {
    if (shift.registerId === registerId && shift.closedAt === null) return shift;
  }
  return null;
}

/** Adds the signed `amount` to the register's open shift, which `operation` opens if needed. */
export function recordCash(draft, operation, kind, amount) {
  const shift = findOpenShift(draft.records.shifts, operation.registerId) ?? {
    id: operation.id,
    registerId: operation.registerId,
    openedBy: operation.staffId,
    openedAt: operation.occurredAt,
    openingFloat: 0,
    cashTotals: {},
    closedAt: null,
  };
  const cashTotals = { ...shift.cashTotals };
  if (amount !== 0) cashTotals[kind] = (cashTotals[kind] ?? 0) + amount;
  draft.putRecord("shifts", { ...shift, cashTotals });
  return shift;
}
