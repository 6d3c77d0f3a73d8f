import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import AppHeader from "../screens/shared/AppHeader";
import { useLayout } from "../theme";
import { TAB_PROPS } from "./navigatorProps";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

export default function TabNavigator({ routes }) {
  const { t } = useTranslation();
  const { openDrawer } = useNavigation();
  const { isWide } = useLayout();

  // The header is outside the tabs, so that it also spans the rail of a wide layout.
  const renderLayout = ({ state, children }) => (
    <>
      <AppHeader
        title={t(`routes.${state.routes[state.index].name}`)}
        navigationAction={{ icon: "menu", label: t("common.menu"), onPress: openDrawer }}
      />
      {children}
    </>
  );

  return (
    <Tabs.Navigator
      {...TAB_PROPS}
      layout={renderLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
    >
      {routes.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
