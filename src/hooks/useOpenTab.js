import { useNavigation } from "@react-navigation/native";

/** Returns `openTab(name, params)`, which closes any stack screens and shows that tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen, params) =>
    navigation.navigate("Main", { screen: "Tabs", params: { screen, params } }, { pop: true });
}
