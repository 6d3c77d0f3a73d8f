import { useNavigation } from "@react-navigation/native";

import Card from "../../../components/atoms/Card/Card";
import ProgressBar from "../../../components/atoms/ProgressBar/ProgressBar";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import OnlineButton from "../../imports/OnlineButton";
import Caption from "./Caption";

/** Progress towards a store finance figure, or with `setUpLabel` the button that enters it. */
export default function GoalCard({ title, value, progress, caption, setUpLabel, children }) {
  const navigation = useNavigation();
  return (
    <Card gap="sm">
      <SummaryRow variant="strong" label={title} value={setUpLabel ? null : value} />
      {!setUpLabel && (
        <ProgressBar label={title} progress={progress} tone={progress >= 1 ? "success" : "brand"} />
      )}
      <Caption text={caption} />
      {setUpLabel ? (
        <OnlineButton
          isCompact
          variant="secondary"
          label={setUpLabel}
          onPress={() => navigation.navigate("StoreFinances")}
        />
      ) : (
        children
      )}
    </Card>
  );
}
