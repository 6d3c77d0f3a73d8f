import { useContext } from "react";
import { useStore as useZustandStore } from "zustand";

import { AppContext } from "../state/contexts";

export function useApp() {
  return useContext(AppContext);
}

export function useServices() {
  return useApp().services;
}

/** Returns `showToast`, `showError` and `requestConfirmation`. */
export function useNotices() {
  return useApp().notices.getInitialState();
}

export function useNoticeState(selector) {
  return useZustandStore(useApp().notices, selector);
}

export function useSessionState(selector) {
  return useZustandStore(useApp().session, selector);
}

export function usePreferences(selector) {
  return useZustandStore(useApp().preferences, selector);
}
