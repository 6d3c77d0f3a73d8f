import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { useIsOnline } from "./useRegister";

/** Tells whether the calling screen should read from the server: it is in front and online. */
export function useCanQuery() {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return isOnline && isFocused;
}

/** A `useQuery` that pauses while offline or hidden, and reloads when its screen returns. */
export function useServerQuery({ isEnabled = true, ...options }) {
  return useQuery({ ...options, enabled: useCanQuery() && isEnabled });
}
