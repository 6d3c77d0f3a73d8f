import Stack from "../../components/atoms/Stack/Stack";
import ReceiptPreview from "../../components/molecules/ReceiptPreview/ReceiptPreview";
import { buildRefundSlip } from "../../hardware/printers/receiptLayout";
import { useDevice } from "../../hooks/useHardware";
import { useLayoutContext } from "../../hooks/useLayoutContext";
import { useRecord } from "../../hooks/useRegister";
import ReceiptActions from "./ReceiptActions";

export default function RefundSlip({ refund, sale }) {
  const context = useLayoutContext();
  const staff = useRecord("staffMembers", refund.staffId);
  // A receipt printer prints the original when the refund is made.
  const isReprint = useDevice("receipt") !== null;
  const rows = buildRefundSlip({ refund, sale, staff, ...context });
  const title = context.t("receipt.refund", { number: sale.number });
  return (
    <Stack>
      <ReceiptActions title={title} rows={rows} isReprint={isReprint} />
      <ReceiptPreview rows={rows} />
    </Stack>
  );
}
