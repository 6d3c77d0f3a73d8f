import Screen from "../../shared/Screen";
import GuideList from "../GuideList";
import { useAskAction } from "../useAskAction";

export default function GuidesScreen() {
  const askAction = useAskAction();
  return (
    <Screen>
      <GuideList noMatchAction={askAction} />
    </Screen>
  );
}
