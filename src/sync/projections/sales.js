import { calculateEarnedPoints } from "../../domain/members";
import { multiplyQuantity } from "../../domain/quantities";
import { sumByMethod } from "../../domain/tenders";
import { moveStock } from "./inventory";
import { adjustMember } from "./members";
import { recordCash } from "./shifts";

const NO_CARRYOVER = { amount: 0, pointsEarned: 0, pointsRedeemed: 0, refundId: null };

export const saleProjections = {
  "sale.create": (draft, operation) => projectSale(draft, operation, operation.payload),
};

/** `carryover` is the like-for-like part of an exchange, which keeps its original points. */
export function projectSale(draft, operation, sale, carryover = NO_CARRYOVER) {
  for (const { variantId, qty, factor } of sale.lines) {
    if (!variantId) continue;
    moveStock(draft, variantId, multiplyQuantity(-qty, factor), {
      lastSoldAt: operation.occurredAt,
    });
  }
  const cashAmount = sumByMethod(sale.payments, "cash") + sale.cashRounding;
  const shift = recordCash(draft, operation, "sale", cashAmount);
  const pointsRedeemed = sale.pointsRedeemed + carryover.pointsRedeemed;
  const pointsEarned = sale.memberId
    ? carryover.pointsEarned +
      calculateEarnedPoints(sale.total - carryover.amount, draft.getStore())
    : 0;
  adjustMember(draft, sale.memberId, {
    points: pointsEarned - pointsRedeemed,
    lifetimeSpend: sale.total,
  });

  const unrefunded = { refundedQty: 0, refundedAmount: 0, restockedQty: 0 };
  draft.putRecord("sales", {
    ...sale,
    lines: sale.lines.map((line) => ({ ...line, ...unrefunded })),
    payments: sale.payments.map((payment) => ({
      ...payment,
      providerRef: null,
      refundedAmount: 0,
    })),
    registerId: operation.registerId,
    shiftId: shift.id,
    cashierId: operation.staffId,
    status: "completed",
    pointsEarned,
    pointsRedeemed,
    exchangeRefundId: carryover.refundId,
    refundedCashRounding: 0,
    createdAt: operation.occurredAt,
  });
}
