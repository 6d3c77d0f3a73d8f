import { useStore as useZustandStore } from "zustand";

import { selectChat } from "../state/support/chats";
import { buildChecklist, selectHasProduct } from "../state/support/checklist";
import { useCurrentStaff, useRegister, useSyncData } from "./useRegister";

/** Selects from the support chat of the current staff member. */
export function useChat(selector) {
  const staffId = useCurrentStaff().id;
  const { chats } = useRegister().support;
  return useZustandStore(chats, (state) => selector(selectChat(state, staffId)));
}

export function useChatStatus(selector) {
  return useZustandStore(useRegister().support.status, selector);
}

export function useChecklist() {
  const { app, support } = useRegister();
  return buildChecklist({
    hasProduct: useSyncData(selectHasProduct),
    devices: useZustandStore(app.devices),
    skippedSteps: useZustandStore(support.skippedSteps),
  });
}
