import { useTranslation } from "react-i18next";

import Pill from "../../../components/atoms/Pill/Pill";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord } from "../../../hooks/useRegister";

const STATUS_TONES = {
  recognising: "info",
  review: "warning",
  confirmed: "success",
  failed: "error",
};

export default function IntakeRow({ intake, ...props }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const supplier = useRecord("suppliers", intake.supplierId);
  const details = [
    formatTime(intake.createdAt),
    intake.lineCount > 0 && t("intakes.lineCount", { count: intake.lineCount }),
  ];
  return (
    <ListRow
      icon={intake.photoUrl ? "document-text-outline" : "cube-outline"}
      title={supplier?.name ?? t("intakes.delivery")}
      subtitle={details.filter(Boolean).join(" · ")}
      value={intake.total ? formatMoney(intake.total) : null}
      badge={
        <Pill tone={STATUS_TONES[intake.status]} label={t(`intakes.statuses.${intake.status}`)} />
      }
      {...props}
    />
  );
}
