import { prorateAmount } from "../../domain/money";
import { addQuantities, multiplyQuantity, subtractQuantities } from "../../domain/quantities";
import { deriveSaleStatus, getRefundedAmount } from "../../domain/refunds";
import { sumByMethod } from "../../domain/tenders";
import { moveStock } from "./inventory";
import { adjustMember } from "./members";
import { projectSale } from "./sales";
import { recordCash } from "./shifts";

export const refundProjections = {
  "refund.create": (draft, operation) => projectRefund(draft, operation, operation.payload, null),
  "exchange.create": (draft, operation) => {
    const { refund, sale, swappedAmount } = operation.payload;
    const { pointsReversed, pointsReturned } = projectRefund(draft, operation, refund, sale.id);
    projectSale(draft, operation, sale, {
      refundId: refund.id,
      amount: swappedAmount,
      pointsEarned: prorateAmount(pointsReversed, swappedAmount, refund.amount),
      pointsRedeemed: prorateAmount(pointsReturned, swappedAmount, refund.amount),
    });
  },
};

function projectRefund(draft, operation, payload, exchangeSaleId) {
  const cashAmount = sumByMethod(payload.payments, "cash") + payload.cashRounding;
  const refund = {
    ...payload,
    status: "active",
    staffId: operation.staffId,
    shiftId: recordCash(draft, operation, "refund", -cashAmount).id,
    createdAt: operation.occurredAt,
    voidedBy: null,
    voidedAt: null,
    exchangeSaleId,
    pointsReversed: 0,
    pointsReturned: 0,
  };
  const sale = draft.getRecord("sales", refund.saleId);
  if (sale) {
    const refundedSale = applyToSale(draft, sale, refund);
    Object.assign(refund, reversePoints(draft, sale, refundedSale));
  }
  draft.putRecord("refunds", refund);
  return refund;
}

function applyToSale(draft, sale, refund) {
  const lines = sale.lines.map((line) => {
    const refundLine = refund.lines.find(({ saleLineId }) => saleLineId === line.id);
    return refundLine ? applyToLine(draft, line, refundLine) : line;
  });
  const payments = sale.payments.map((payment) => {
    const amount = refund.payments.find(({ paymentId }) => paymentId === payment.id)?.amount ?? 0;
    return { ...payment, refundedAmount: payment.refundedAmount + amount };
  });
  const refundedSale = {
    ...sale,
    lines,
    payments,
    status: deriveSaleStatus(lines),
    refundedCashRounding: sale.refundedCashRounding + refund.cashRounding,
  };
  draft.putRecord("sales", refundedSale);
  return refundedSale;
}

function applyToLine(draft, line, { qty, amount, isRestocked }) {
  const restockQty = isRestocked
    ? Math.min(qty, subtractQuantities(line.qty, line.restockedQty))
    : 0;
  if (line.variantId) moveStock(draft, line.variantId, multiplyQuantity(restockQty, line.factor));
  return {
    ...line,
    refundedQty: addQuantities(line.refundedQty, qty),
    refundedAmount: line.refundedAmount + amount,
    restockedQty: addQuantities(line.restockedQty, restockQty),
  };
}

function reversePoints(draft, sale, refundedSale) {
  const member = draft.getRecord("members", sale.memberId);
  if (!member) return {};
  const [previousAmount, currentAmount] = [sale, refundedSale].map(getRefundedAmount);
  const getShareChange = (points) =>
    prorateAmount(points, currentAmount, sale.total) -
    prorateAmount(points, previousAmount, sale.total);
  const pointsReturned = getShareChange(sale.pointsRedeemed);
  const pointsReversed = Math.min(
    getShareChange(sale.pointsEarned),
    member.points + pointsReturned,
  );
  adjustMember(draft, member.id, {
    points: pointsReturned - pointsReversed,
    lifetimeSpend: previousAmount - currentAmount,
  });
  return { pointsReturned, pointsReversed };
}
