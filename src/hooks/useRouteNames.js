import { createContext, useContext } from "react";

export const RouteNamesContext = createContext([]);

/** Returns the names of the screens that the current role may open. */
export function useRouteNames() {
  return useContext(RouteNamesContext);
}
