import { findFocusedRoute, getStateFromPath } from "@react-navigation/native";

import { getRoutePath } from "./routePaths";

/** The route "SaleDetail" opens from `awning://sale-detail`, with its params in the query. */
export function buildLinking(tabRoutes, stackRoutes) {
  const tabs = { screens: buildPaths(tabRoutes) };
  const screens = { Main: { screens: { Tabs: tabs } }, ...buildPaths(stackRoutes) };

  function hasRequiredParams({ name, params }) {
    const paramNames = stackRoutes.find((route) => route.name === name)?.requiredParams ?? [];
    return paramNames.every((paramName) => params?.[paramName]);
  }

  return {
    prefixes: ["awning://"],
    config: { initialRouteName: "Main", screens },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      return state && hasRequiredParams(findFocusedRoute(state)) ? state : undefined;
    },
  };
}

function buildPaths(routes) {
  return Object.fromEntries(routes.map(({ name }) => [name, getRoutePath(name)]));
}
