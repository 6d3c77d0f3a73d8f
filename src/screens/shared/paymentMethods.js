export const METHOD_ICONS = {
  cash: "cash-outline",
  code: "qr-code-outline",
  card: "card-outline",
  balance: "wallet-outline",
};

export function describeMethods(t, sale) {
  const getKey = ({ method, sourcePaymentId }) =>
    sourcePaymentId ? "receipt.exchangeCredit" : `methods.${method}`;
  return [...new Set(sale.payments.map((payment) => t(getKey(payment))))].join(" + ");
}
