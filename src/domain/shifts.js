import { sumAmounts } from "./money";

// The keys of `cashTotals`, in display order.
const CASH_KINDS = ["sale", "top_up", "void", "paid_in", "refund", "member_payout", "paid_out"];

export function findOpenShift(shifts, registerId) {
  for (const shift of shifts.values()) {
    if (shift.registerId === registerId && shift.closedAt === null) return shift;
  }
  return null;
}

/** Returns the signed parts of the expected cash, each `{kind, amount}`. */
export function listCashLines({ openingFloat, cashTotals }) {
  const kinds = CASH_KINDS.filter((kind) => cashTotals[kind]);
  return [
    { kind: "float", amount: openingFloat },
    ...kinds.map((kind) => ({ kind, amount: cashTotals[kind] })),
  ];
}

export function calculateExpectedCash(shift) {
  return shift.openingFloat + sumAmounts(Object.values(shift.cashTotals));
}

/** Returns the `status` "exact", "over" or "short", and the unsigned `amount` of the difference. */
export function compareCash(shift, countedCash = shift.countedCash) {
  const difference = countedCash - calculateExpectedCash(shift);
  if (difference === 0) return { status: "exact", amount: 0 };
  return { status: difference > 0 ? "over" : "short", amount: Math.abs(difference) };
}

/** Counts the shift's sales and active refunds, and nets them by payment method. */
export function summarizeSales(shift, { sales, refunds }) {
  const isCounted = ({ shiftId, status }) => shiftId === shift.id && status !== "voided";
  const shiftSales = [...sales.values()].filter(isCounted);
  const shiftRefunds = [...refunds.values()].filter(isCounted);
  const tenderTotals = {};
  function addPayments({ payments, cashRounding }, sign) {
    for (const { method, amount } of [...payments, { method: "cash", amount: cashRounding }]) {
      if (amount) tenderTotals[method] = (tenderTotals[method] ?? 0) + sign * amount;
    }
  }
  shiftSales.forEach((sale) => addPayments(sale, 1));
  shiftRefunds.forEach((refund) => addPayments(refund, -1));
  return { saleCount: shiftSales.length, refundCount: shiftRefunds.length, tenderTotals };
}

/** Returns both lists as one, newest first. A local shift has this register's unsynced changes. */
export function mergeShifts(serverShifts, localShifts) {
  const shifts = new Map(serverShifts.map((shift) => [shift.id, shift]));
  for (const shift of localShifts) shifts.set(shift.id, { ...shifts.get(shift.id), ...shift });
  return [...shifts.values()].sort((a, b) => b.openedAt.localeCompare(a.openedAt));
}
