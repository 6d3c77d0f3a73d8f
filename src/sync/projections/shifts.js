import { findOpenShift } from "../../domain/shifts";

export const shiftProjections = {
  "shift.open"(draft, operation) {
    draft.putRecord("shifts", { ...getOrOpenShift(draft, operation), ...operation.payload });
  },

  "shift.moveCash"(draft, operation) {
    const { id, payload, staffId, occurredAt } = operation;
    const amount = payload.kind === "paid_in" ? payload.amount : -payload.amount;
    const shift = recordCash(draft, operation, payload.kind, amount);
    const cashEntries = [...shift.cashEntries, { ...payload, id, staffId, occurredAt }];
    draft.putRecord("shifts", { ...shift, cashEntries });
  },

  "shift.close"(draft, operation) {
    draft.putRecord("shifts", {
      ...getOrOpenShift(draft, operation),
      ...operation.payload,
      closedAt: operation.occurredAt,
      closedBy: operation.staffId,
    });
  },
};

/** Adds the signed `amount` to the register's open shift, which `operation` opens if needed. */
export function recordCash(draft, operation, kind, amount) {
  const shift = getOrOpenShift(draft, operation);
  const cashTotals = { ...shift.cashTotals };
  if (amount !== 0) cashTotals[kind] = (cashTotals[kind] ?? 0) + amount;
  draft.putRecord("shifts", { ...shift, cashTotals });
  return draft.getRecord("shifts", shift.id);
}

function getOrOpenShift(draft, operation) {
  return (
    findOpenShift(draft.records.shifts, operation.registerId) ?? {
      id: operation.id,
      registerId: operation.registerId,
      openedBy: operation.staffId,
      openedAt: operation.occurredAt,
      openingFloat: 0,
      cashTotals: {},
      cashEntries: [],
      closedAt: null,
      closedBy: null,
      countedCash: null,
      note: "",
      salesSummary: null,
    }
  );
}
