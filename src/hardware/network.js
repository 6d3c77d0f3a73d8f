import { addEventListener, configure } from "@react-native-community/netinfo";

// The default reachability probe calls a third-party host; the sync cycle probes our own server.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` now and on every change. Returns the unsubscribe function. */
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
