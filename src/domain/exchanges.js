import { prorateAmount } from "./money";
import { calculateRefundRounding } from "./refunds";

/**
 * Marks the cart units that replace a returned unit of the same product and price with `swap`, so
 * that they keep the returned net amount. A line with further units is split in two.
 */
export function markSwappedLines(lines, { sale, refund }, isTaxIncluded) {
  const returns = refund.lines.map(({ saleLineId, qty, amount }) => ({
    saleLine: sale.lines.find((line) => line.id === saleLineId),
    qty,
    amount,
  }));
  if (sale.isTaxIncluded !== isTaxIncluded) return lines;

  return lines.flatMap((line) => {
    const swap = { qty: 0, netAmount: 0, taxAmount: 0 };
    for (const returned of returns.filter(({ saleLine }) => isLikeForLike(line, saleLine))) {
      const qty = Math.min(returned.qty, line.qty - swap.qty);
      const amount = prorateAmount(returned.amount, qty, returned.qty);
      const { taxAmount, netAmount } = returned.saleLine;
      returned.qty -= qty;
      returned.amount -= amount;
      swap.qty += qty;
      swap.netAmount += amount;
      swap.taxAmount += prorateAmount(taxAmount, amount, netAmount);
    }
    if (swap.qty === 0) return [line];
    // Rounding must not leave the price without added tax above the list price.
    swap.taxAmount = Math.max(swap.taxAmount, swap.netAmount - line.unitPrice * swap.qty);
    const swappedLine = { ...line, qty: swap.qty, swap };
    return swap.qty === line.qty
      ? [swappedLine]
      : [swappedLine, { ...line, qty: line.qty - swap.qty }];
  });
}

/** Returns the refund with up to `saleTotal` of it credited to the new sale, in tender order. */
export function creditRefund({ sale, refund }, saleTotal, store) {
  let remainingCredit = saleTotal;
  const payments = refund.payments.map((payment) => {
    const creditedAmount = Math.min(payment.amount, remainingCredit);
    remainingCredit -= creditedAmount;
    return { ...payment, creditedAmount };
  });
  return { ...refund, payments, cashRounding: calculateRefundRounding(sale, payments, store) };
}

function isLikeForLike(line, saleLine) {
  return (
    line.productId !== null &&
    line.productId === saleLine.productId &&
    line.factor === saleLine.factor &&
    line.unitPrice === Math.max(saleLine.listPrice, saleLine.unitPrice) &&
    !line.weighed &&
    !saleLine.weighed
  );
}
