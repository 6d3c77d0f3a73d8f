import { sumAmounts } from "../../domain/money";
import { compareCash, listCashLines } from "../../domain/shifts";
import { METHOD_ICONS } from "../shared/paymentMethods";

// `context` is the result of `useLayoutContext`. A line is `{label, value}`.

const DIFFERENCE_APPEARANCES = {
  exact: { tone: "success", icon: "checkmark" },
  over: { tone: "warning", icon: "arrow-up" },
  short: { tone: "error", icon: "arrow-down" },
};

/** Returns the `label`, `icon` and `tone` of the difference between counted and expected cash. */
export function describeDifference({ t, formatters }, shift, countedCash) {
  const { status, amount } = compareCash(shift, countedCash);
  const label = t(`shifts.difference.${status}`, { amount: formatters.formatMoney(amount) });
  return { label, ...DIFFERENCE_APPEARANCES[status] };
}

export function describeCashLines({ t, formatters }, shift) {
  return listCashLines(shift).map(({ kind, amount }) => ({
    label: t(`shifts.kinds.${kind}`),
    value: formatters.formatMoney(amount),
  }));
}

export function describeSalesLines({ t, formatters }, { saleCount, refundCount, tenderTotals }) {
  const { formatMoney, formatNumber } = formatters;
  const methods = Object.keys(METHOD_ICONS).filter((method) => method in tenderTotals);
  return [
    { label: t("shifts.saleCount"), value: formatNumber(saleCount) },
    { label: t("shifts.refundCount"), value: formatNumber(refundCount) },
    ...methods.map((method) => ({
      label: t(`methods.${method}`),
      value: formatMoney(tenderTotals[method]),
    })),
    { label: t("shifts.totalTaken"), value: formatMoney(sumAmounts(Object.values(tenderTotals))) },
  ];
}

export function describeCashEntry({ t, formatters }, { kind, amount, note }) {
  const value = formatters.formatMoney(kind === "paid_in" ? amount : -amount);
  return { label: note || t(`shifts.kinds.${kind}`), value };
}
