import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord } from "../../../hooks/useRegister";
import QueryContent from "../../shared/QueryContent";
import IntakeLineRow from "../IntakeEditor/IntakeLineRow";
import NoteSummary from "../IntakeEditor/NoteSummary";
import { useIntakeQuery } from "../Intakes/useIntakeQuery";
import LabelsButton from "./LabelsButton";

export default function IntakeDetailContent({ intakeId }) {
  const query = useIntakeQuery(intakeId);
  return (
    <QueryContent query={query}>{(intake) => <ConfirmedIntake intake={intake} />}</QueryContent>
  );
}

function ConfirmedIntake({ intake }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const supplier = useRecord("suppliers", intake.supplierId);
  const staffMember = useRecord("staffMembers", intake.staffId);
  return (
    <ScrollBody>
      <Card gap="xs">
        <AppText variant="heading">{supplier?.name ?? t("intakes.delivery")}</AppText>
        {intake.total > 0 && (
          <AppText variant="headline" isNumeric>
            {formatMoney(intake.total)}
          </AppText>
        )}
        <AppText variant="caption" color="secondary">
          {[formatDateTime(intake.createdAt), staffMember?.name].filter(Boolean).join(" · ")}
        </AppText>
      </Card>
      {intake.imageIds.length > 0 && <NoteSummary note={intake} lineCount={intake.lineCount} />}
      <Card isList>
        {intake.lines.map((line, index) => (
          <IntakeLineRow key={index} line={line} />
        ))}
      </Card>
      <LabelsButton lines={intake.lines} />
    </ScrollBody>
  );
}
