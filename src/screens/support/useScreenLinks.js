import { useNavigation } from "@react-navigation/native";

import { useOpenTab } from "../../hooks/useOpenTab";
import { useRouteNames } from "../../hooks/useRouteNames";
import { SCREENS } from "./links";

/** `canOpenScreen` is false for a screen that the role may not use or that this version lacks. */
export function useScreenLinks() {
  const navigation = useNavigation();
  const routeNames = useRouteNames();
  const openTab = useOpenTab();
  return {
    canOpenScreen: (screenId) => routeNames.includes(SCREENS[screenId]?.routeName),
    openScreen(screenId) {
      const { routeName, params, isTab } = SCREENS[screenId];
      if (isTab) openTab(routeName, params);
      else navigation.navigate(routeName, params);
    },
  };
}
