import { roundToIncrement, sumAmounts } from "./money";

const BANKNOTE_STEPS = [1, 5, 10, 20, 50, 100, 500, 1000, 5000, 10000, 50000, 100000, 500000];
const QUICK_AMOUNT_COUNT = 3;

/** Returns the round amounts above `dueAmount` that a customer is likely to hand over. */
export function suggestCashAmounts(dueAmount, currencyDecimals) {
  const amounts = BANKNOTE_STEPS.map((step) => step * 10 ** currencyDecimals)
    .filter((step) => step * 100 >= dueAmount)
    .map((step) => Math.ceil(dueAmount / step) * step)
    .filter((amount) => amount > dueAmount);
  return [...new Set(amounts)].slice(0, QUICK_AMOUNT_COUNT);
}

/** Returns what `method` must bring in to settle `remainingAmount`. Only cash is rounded. */
export function getDueAmount(method, remainingAmount, store) {
  if (method !== "cash") return remainingAmount;
  return roundToIncrement(remainingAmount, store.cashRoundingIncrement);
}

/** Returns the part of `receivedAmount` that pays the sale, with the change and the rounding. */
export function applyTender({ method, receivedAmount, remainingAmount, store }) {
  const dueAmount = getDueAmount(method, remainingAmount, store);
  if (receivedAmount < Math.min(dueAmount, remainingAmount)) {
    return { amount: receivedAmount, change: 0, cashRounding: 0, isFinal: false };
  }
  const keptAmount = Math.min(receivedAmount, dueAmount);
  return {
    amount: remainingAmount,
    change: method === "cash" ? receivedAmount - keptAmount : 0,
    cashRounding: keptAmount - remainingAmount,
    isFinal: true,
  };
}

export function sumByMethod(payments, method) {
  return sumAmounts(payments, (payment) => (payment.method === method ? payment.amount : 0));
}

/** Tells whether any of `payments` moves money that only the server can move. */
export function needsServer(payments) {
  return payments.some((payment) => payment.method === "code" || payment.method === "balance");
}
