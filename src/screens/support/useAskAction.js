import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

/** Returns the props of a Button that leaves the guides for the chat. */
export function useAskAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t("support.ask"),
    icon: "chatbubble-ellipses-outline",
    onPress: () => navigation.popTo("Help"),
  };
}
