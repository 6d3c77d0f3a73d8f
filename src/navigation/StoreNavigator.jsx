import { createDrawerNavigator } from "@react-navigation/drawer";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";

import { hasPermission } from "../domain/permissions";
import { useCurrentStaff } from "../hooks/useRegister";
import { RouteNamesContext } from "../hooks/useRouteNames";
import DrawerContent from "./DrawerContent";
import { buildLinking } from "./linking";
import { STACK_PROPS } from "./navigatorProps";
import { DRAWER_ICONS, ROUTES, selectRoutes, TAB_ICONS } from "./routes";
import { useStyles } from "./styles";
import TabNavigator from "./TabNavigator";
import ThemedContainer from "./ThemedContainer";
import { useRejectionNotice } from "./useRejectionNotice";

const Stack = createNativeStackNavigator();
const Drawer = createDrawerNavigator();

/** A stack over the drawer and its tabs. Screens that the role may not use do not exist in it. */
export default function StoreNavigator() {
  const { id: staffId, role } = useCurrentStaff();
  const { routes, routeNames, stackRoutes, linking } = useMemo(() => buildNavigation(role), [role]);
  return (
    <RouteNamesContext value={routeNames}>
      <ThemedContainer linking={linking}>
        <Stack.Navigator {...STACK_PROPS}>
          <Stack.Screen name="Main">
            {() => <MainDrawer key={staffId} routes={routes} />}
          </Stack.Screen>
          {stackRoutes.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </ThemedContainer>
    </RouteNamesContext>
  );
}

function MainDrawer({ routes }) {
  const styles = useStyles();
  useRejectionNotice();
  return (
    <Drawer.Navigator
      screenOptions={{ headerShown: false, drawerType: "front", drawerStyle: styles.drawer }}
      drawerContent={({ navigation }) => (
        <DrawerContent navigation={navigation} routes={selectRoutes(routes, DRAWER_ICONS)} />
      )}
    >
      <Drawer.Screen name="Tabs">
        {() => <TabNavigator routes={selectRoutes(routes, TAB_ICONS)} />}
      </Drawer.Screen>
    </Drawer.Navigator>
  );
}

function buildNavigation(role) {
  const routes = ROUTES.filter((route) => hasPermission(role, route.permission));
  const stackRoutes = routes.filter((route) => !(route.name in TAB_ICONS));
  return {
    routes,
    routeNames: routes.map((route) => route.name),
    stackRoutes,
    linking: buildLinking(selectRoutes(routes, TAB_ICONS), stackRoutes),
  };
}
