import { useTranslation } from "react-i18next";

import ReceiptPreview from "../../../components/molecules/ReceiptPreview/ReceiptPreview";
import { buildSaleReceipt } from "../../../hardware/printers/receiptLayout";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord, useStoreSettings } from "../../../hooks/useRegister";

export default function SaleReceipt({ sale }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const store = useStoreSettings();
  const cashier = useRecord("staffMembers", sale.cashierId);
  return <ReceiptPreview rows={buildSaleReceipt({ sale, store, cashier, t, formatters })} />;
}
