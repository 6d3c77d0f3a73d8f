import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";
import SkeletonList from "../../../components/molecules/SkeletonList/SkeletonList";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { convertRecognisedLine } from "../../../domain/stock/intakeLines";
import { createIntakeDraft } from "../../../domain/stock/intakes";
import { useServices } from "../../../hooks/useApp";
import { useCollection } from "../../../hooks/useRegister";
import QueryContent from "../../shared/QueryContent";
import Screen from "../../shared/Screen";
import IntakeDetailContent from "../IntakeDetail/IntakeDetailContent";
import IntakeResult from "../IntakeDetail/IntakeResult";
import IntakeEditor from "../IntakeEditor/IntakeEditor";
import { useIntakeQuery } from "../Intakes/useIntakeQuery";
import ReadableColumn from "../parts/ReadableColumn";
import SavedDraft from "../parts/SavedDraft";
import RecognitionFailure from "./RecognitionFailure";

export default function IntakeReviewScreen({ navigation, route }) {
  const { intakeId } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const products = useCollection("products");
  const query = useIntakeQuery(intakeId);
  const [receivedLines, setReceivedLines] = useState(null);

  function renderIntake(intake) {
    if (intake.status === "confirmed") return <IntakeDetailContent intakeId={intakeId} />;
    if (intake.status === "failed")
      return <RecognitionFailure intake={intake} onRetry={query.refetch} />;
    if (intake.status === "recognising") {
      const action = {
        label: t("intakes.enterByHand"),
        onPress: () => navigation.replace("IntakeEntry", { intakeId }),
      };
      return (
        <ReadableColumn>
          <Toolbar>
            <Banner
              tone="info"
              icon="scan-outline"
              message={t("intakes.reading")}
              action={action}
            />
          </Toolbar>
          <SkeletonList />
        </ReadableColumn>
      );
    }
    const createDraft = () =>
      createIntakeDraft({
        id: intakeId,
        supplierId: intake.supplierId,
        lines: intake.lines.map((line) => convertRecognisedLine(line, products)),
      });
    return (
      <SavedDraft draftKey={intakeId} createDraft={createDraft}>
        {(props) => (
          <IntakeEditor
            {...props}
            note={intake}
            onConfirm={setReceivedLines}
            onDiscard={() => api.intakes.discardIntake(intakeId)}
          />
        )}
      </SavedDraft>
    );
  }

  if (receivedLines) return <IntakeResult lines={receivedLines} />;
  return (
    <Screen>
      <QueryContent query={query}>{renderIntake}</QueryContent>
    </Screen>
  );
}
