import Stack from "../../../components/atoms/Stack/Stack";
import ReceiptPreview from "../../../components/molecules/ReceiptPreview/ReceiptPreview";
import ReceiptActions from "../../hardware/ReceiptActions";
import { useSaleReceipt } from "../../hardware/useSaleReceipt";

export default function SaleReceipt({ sale }) {
  const receipt = useSaleReceipt(sale);
  return (
    <Stack>
      <ReceiptActions isReprint {...receipt} />
      <ReceiptPreview rows={receipt.rows} />
    </Stack>
  );
}
