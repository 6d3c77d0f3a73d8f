import Screen from "../../shared/Screen";
import MemberDetailContent from "./MemberDetailContent";

export default function MemberDetailScreen({ navigation, route }) {
  return (
    <Screen>
      <MemberDetailContent memberId={route.params.memberId} onDeleted={navigation.goBack} />
    </Screen>
  );
}
