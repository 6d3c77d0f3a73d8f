const RULE = { type: "rule" };

const buildText = (text, options) => ({ type: "text", align: "center", text, ...options });
const buildPair = (label, value, options) => ({ type: "pair", label, value, ...options });

/** Returns the rows of a sale's receipt: `text`, `pair` (a label and a value) and `rule`. */
export function buildSaleReceipt({ sale, store, cashier, t, formatters }) {
  const { formatMoney, formatQuantity, formatDateTime, formatNumber } = formatters;
  const buildAmountRows = (label, amount) =>
    amount ? [buildPair(label, formatMoney(amount))] : [];
  const buildPointRows = (label, points) =>
    points ? [buildPair(label, formatNumber(points))] : [];

  return [
    buildText(store.name, { isEmphasized: true }),
    buildText(store.receiptHeader),
    RULE,
    buildPair(t("receipt.sale", { number: sale.number }), cashier?.name ?? ""),
    buildText(formatDateTime(sale.createdAt), { align: "left" }),
    RULE,
    ...sale.lines.flatMap((line) => [
      buildText(line.name, { align: "left" }),
      buildPair(
        `  ${formatQuantity(line.qty, line.unit)} × ${formatMoney(line.unitPrice)}`,
        formatMoney(line.amount),
      ),
    ]),
    RULE,
    buildPair(t("receipt.subtotal"), formatMoney(sale.subtotal)),
    ...sale.savings.flatMap(({ kind, name, amount }) =>
      buildAmountRows(name || t(`savings.${kind}`), -amount),
    ),
    ...buildAmountRows(t(sale.isTaxIncluded ? "receipt.includedTax" : "receipt.tax"), sale.tax),
    buildPair(t("receipt.total"), formatMoney(sale.total), { isEmphasized: true }),
    RULE,
    ...sale.payments.flatMap(({ method, amount, sourcePaymentId }) =>
      buildAmountRows(t(sourcePaymentId ? "receipt.exchangeCredit" : `methods.${method}`), amount),
    ),
    ...buildAmountRows(t("receipt.cashRounding"), sale.cashRounding),
    ...buildAmountRows(t("receipt.change"), sale.change),
    ...buildPointRows(t("receipt.pointsRedeemed"), sale.pointsRedeemed),
    ...buildPointRows(t("receipt.pointsEarned"), sale.pointsEarned),
    RULE,
    buildText(store.receiptFooter || t("receipt.thanks")),
  ].filter((row) => row.text !== "");
}
