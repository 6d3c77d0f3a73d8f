import Button from "../../../components/atoms/Button/Button";
import Banner from "../../../components/molecules/Banner/Banner";
import ReceiptPreview from "../../../components/molecules/ReceiptPreview/ReceiptPreview";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { useCollection, useRegister } from "../../../hooks/useRegister";
import ReceiptActions from "../../hardware/ReceiptActions";
import { buildShiftReport } from "../shiftReport";
import { describeDifference } from "../shiftText";
import { useSalesSummary } from "../useSalesSummary";

export default function ReportSheet({ shift, onClose }) {
  const context = useLayoutContext();
  const { t } = context;
  const rows = buildShiftReport({
    shift,
    salesSummary: useSalesSummary(shift),
    staffMembers: useCollection("staffMembers"),
    now: useRegister().engine.getTime(),
    ...context,
  });
  const difference = shift.closedAt && describeDifference(context, shift);

  return (
    <Sheet
      title={t("shifts.report")}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      {difference && (
        <Banner
          tone={difference.tone}
          icon={difference.icon}
          message={t("shifts.closedWith", { difference: difference.label })}
        />
      )}
      <ReceiptActions title={t("shifts.report")} rows={rows} />
      <ReceiptPreview rows={rows} />
    </Sheet>
  );
}
