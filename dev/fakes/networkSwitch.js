import { AxiosError } from "axios";
import { createStore } from "zustand/vanilla";

/** Wraps the real `network` service in a switch that also fails the requests of `httpClient`. */
export function createNetworkSwitch(network, httpClient) {
  const state = createStore(() => ({ isSwitchedOff: false, isConnected: true }));
  network.subscribe((isConnected) => state.setState({ isConnected }));
  httpClient.interceptors.request.use((config) => {
    if (state.getState().isSwitchedOff) throw new AxiosError("network is switched off");
    return config;
  });

  function subscribe(listener) {
    const notify = ({ isConnected, isSwitchedOff }) => listener(isConnected && !isSwitchedOff);
    notify(state.getState());
    return state.subscribe(notify);
  }
  return { state, subscribe };
}
