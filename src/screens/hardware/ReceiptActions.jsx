import { useTranslation } from "react-i18next";

import Button from "../../components/atoms/Button/Button";
import Row from "../../components/atoms/Row/Row";
import { markAsCopy } from "../../hardware/printers/receiptLayout";
import { useAction } from "../../hooks/useAction";
import { usePrinterStatus } from "../../hooks/useHardware";
import { useRegister } from "../../hooks/useRegister";
import { printRows, shareRows } from "../../state/receipts";
import PrinterProblem from "./PrinterProblem";

const BUTTON_PROPS = { variant: "secondary", isCompact: true, isFlexible: true };

/** Print and Share for any receipt `rows`. With `isReprint`, the paper is marked as a copy. */
export default function ReceiptActions({ title, rows, isReprint = false }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { status } = usePrinterStatus("receipt");
  const [handlePrint, isOpeningDialog] = useAction(() =>
    printRows(register, { title, rows: isReprint ? markAsCopy(rows, t) : rows }),
  );
  const [handleShare, isSharing] = useAction(() => shareRows(register, { title, rows }));

  return (
    <>
      <PrinterProblem kind="receipt" />
      <Row>
        <Button
          {...BUTTON_PROPS}
          icon="print-outline"
          label={t(isReprint ? "printing.printAgain" : "printing.print")}
          isBusy={isOpeningDialog || status === "printing"}
          onPress={handlePrint}
        />
        <Button
          {...BUTTON_PROPS}
          icon="share-outline"
          label={t("printing.share")}
          isBusy={isSharing}
          onPress={handleShare}
        />
      </Row>
    </>
  );
}
