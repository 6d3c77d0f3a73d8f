import Screen from "../../shared/Screen";
import SavedDraft from "../parts/SavedDraft";
import CountEditor from "./CountEditor";

const createDraft = () => ({ lines: [] });

export default function StockCountScreen() {
  return (
    <Screen>
      <SavedDraft draftKey="count" createDraft={createDraft}>
        {(props) => <CountEditor {...props} />}
      </SavedDraft>
    </Screen>
  );
}
