import { useState } from "react";

import { createIntakeDraft } from "../../../domain/stock/intakes";
import Screen from "../../shared/Screen";
import IntakeResult from "../IntakeDetail/IntakeResult";
import IntakeEditor from "../IntakeEditor/IntakeEditor";
import SavedDraft from "../parts/SavedDraft";

/**
 * Receives goods by hand. The param `intakeId` continues a note that could not be read, and
 * `draftKey` opens a draft that another screen has saved.
 */
export default function IntakeEntryScreen({ route }) {
  const { intakeId, draftKey = intakeId ?? "manualIntake" } = route.params ?? {};
  const [receivedLines, setReceivedLines] = useState(null);
  if (receivedLines) return <IntakeResult lines={receivedLines} />;
  return (
    <Screen>
      <SavedDraft
        draftKey={draftKey}
        createDraft={() => createIntakeDraft(intakeId && { id: intakeId })}
      >
        {(props) => <IntakeEditor {...props} onConfirm={setReceivedLines} />}
      </SavedDraft>
    </Screen>
  );
}
