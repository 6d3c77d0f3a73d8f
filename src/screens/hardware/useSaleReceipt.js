import { useMemo } from "react";

import { buildSaleReceipt } from "../../hardware/printers/receiptLayout";
import { useLayoutContext } from "../../hooks/useLayoutContext";
import { useRecord } from "../../hooks/useRegister";

/** Returns the `title` and `rows` of the receipt of `sale`, with the totals of `member` if given. */
export function useSaleReceipt(sale, member) {
  const { store, t, formatters } = useLayoutContext();
  const cashier = useRecord("staffMembers", sale.cashierId);
  const exchangeRefund = useRecord("refunds", sale.exchangeRefundId);
  const rows = useMemo(
    () => buildSaleReceipt({ sale, cashier, member, exchangeRefund, store, t, formatters }),
    [sale, cashier, member, exchangeRefund, store, t, formatters],
  );
  return { title: t("receipt.sale", { number: sale.number }), rows };
}
