import { useState } from "react";

import { parseDecimal } from "../../../domain/numberInput";
import { QTY_PLACES } from "../../../domain/quantities";
import { calculateRefund, getRefundableQty, REFUND_REASONS } from "../../../domain/refunds";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord, useStoreSettings } from "../../../hooks/useRegister";

const UNSELLABLE_REASONS = ["damaged", "expired"];

/** The choices on the refund screen, and the refund that they give. */
export function useRefundDraft(sale) {
  const store = useStoreSettings();
  const { formatDecimalInput } = useFormatters();
  const hasMember = Boolean(useRecord("members", sale.memberId));
  const [qtyTexts, setQtyTexts] = useState({});
  const [reason, setReason] = useState(REFUND_REASONS[0]);
  const [isRestocked, setIsRestocked] = useState(true);

  const rows = sale.lines.map((line) => {
    const text = qtyTexts[line.id] ?? "";
    const qty = text === "" ? 0 : parseDecimal(text, QTY_PLACES);
    const refundableQty = getRefundableQty(line);
    return { line, text, qty, refundableQty, isValid: qty !== null && qty <= refundableQty };
  });
  const returns = rows
    .filter((row) => row.isValid && row.qty > 0)
    .map(({ line, qty }) => ({ saleLineId: line.id, qty, isRestocked }));

  return {
    rows,
    isRestocked,
    refund: { ...calculateRefund({ sale, returns, hasMember, store }), reason },
    isComplete: returns.length > 0 && rows.every((row) => row.isValid),
    setIsRestocked,
    setQtyText: (lineId, text) => setQtyTexts({ ...qtyTexts, [lineId]: text }),
    selectAll: () =>
      setQtyTexts(
        Object.fromEntries(rows.map((row) => [row.line.id, formatDecimalInput(row.refundableQty)])),
      ),
    selectReason(nextReason) {
      setReason(nextReason);
      setIsRestocked(!UNSELLABLE_REASONS.includes(nextReason));
    },
  };
}
