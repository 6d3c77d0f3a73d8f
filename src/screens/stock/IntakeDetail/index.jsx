import Screen from "../../shared/Screen";
import IntakeDetailContent from "./IntakeDetailContent";

export default function IntakeDetailScreen({ route }) {
  return (
    <Screen>
      <IntakeDetailContent intakeId={route.params.intakeId} />
    </Screen>
  );
}
