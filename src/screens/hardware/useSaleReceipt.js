import { buildSaleReceipt } from "../../hardware/printers/receiptLayout";
import { useLayoutContext } from "../../hooks/useLayoutContext";
import { useRecord } from "../../hooks/useRegister";

/** Returns the `title` and `rows` of the receipt of `sale`, with the totals of `member` if given. */
export function useSaleReceipt(sale, member) {
  const context = useLayoutContext();
  const cashier = useRecord("staffMembers", sale.cashierId);
  const exchangeRefund = useRecord("refunds", sale.exchangeRefundId);
  return {
    title: context.t("receipt.sale", { number: sale.number }),
    rows: buildSaleReceipt({ sale, cashier, member, exchangeRefund, ...context }),
  };
}
