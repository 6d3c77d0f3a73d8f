import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";

// React Navigation hides a covered screen with `display: none`. FlashList then measures every row
// as 0 high and renders all of them, so covered screens keep their layout and are only invisible.

function Scene({ children }) {
  const visibility = useIsFocused() ? "inherit" : "hidden";
  return <View style={{ flex: 1, visibility }}>{children}</View>;
}

const screenLayout = ({ children }) => <Scene>{children}</Scene>;

export const STACK_PROPS = {
  screenLayout,
  screenOptions: { headerShown: false, presentation: "transparentModal" },
};

export const TAB_PROPS = { screenLayout, detachInactiveScreens: false };
