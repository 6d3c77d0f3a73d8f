import { v4 as generateId } from "uuid";

import { creditRefund } from "../domain/exchanges";
import { sumAmounts } from "../domain/money";

const LINE_FIELDS = [
  ...["productId", "variantId", "name", "qty", "unit", "factor", "weighed", "listPrice"],
  ...["unitPrice", "amount", "promoId", "lineDiscount", "netAmount", "taxRate", "taxAmount"],
];

/** Returns the `type` and `payload` of the operation that records `cart`, and the `sale` in it. */
export function buildSaleOperation({ cart, totals, finalTender, number, store }) {
  const tenders = finalTender?.amount > 0 ? [...cart.tenders, finalTender] : cart.tenders;
  const sale = {
    id: cart.id,
    number,
    memberId: cart.memberId,
    lines: totals.lines.map(buildSaleLine),
    payments: tenders.map(({ id, method, amount }) =>
      buildPayment({ method, amount, chargeId: method === "code" ? id : null }),
    ),
    subtotal: totals.subtotal,
    discount: totals.discount,
    savings: totals.savings.map((saving) => ({ promoId: null, name: "", ...saving })),
    tax: totals.tax,
    isTaxIncluded: store.isTaxIncluded,
    total: totals.total,
    cashRounding: finalTender?.cashRounding ?? 0,
    change: finalTender?.change ?? 0,
    pointsRedeemed: totals.pointsRedeemed,
    approvedBy: cart.approval?.staffId ?? null,
  };
  if (!cart.exchange) return { type: "sale.create", payload: sale, sale };

  const refund = creditRefund(cart.exchange, sale.total, store);
  const credits = refund.payments
    .filter((payment) => payment.creditedAmount > 0)
    .map(({ method, creditedAmount, paymentId }) =>
      buildPayment({ method, amount: creditedAmount, sourcePaymentId: paymentId }),
    );
  sale.payments.unshift(...credits);
  const swappedAmount = sumAmounts(totals.lines, (line) => line.swap?.netAmount ?? 0);
  return { type: "exchange.create", payload: { refund, sale, swappedAmount }, sale };
}

function buildSaleLine(line) {
  return { id: generateId(), ...Object.fromEntries(LINE_FIELDS.map((name) => [name, line[name]])) };
}

function buildPayment(fields) {
  return { id: generateId(), chargeId: null, sourcePaymentId: null, ...fields };
}
