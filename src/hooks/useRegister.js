import { useContext, useEffect } from "react";
import { useStore as useZustandStore } from "zustand";

import { hasPermission } from "../domain/permissions";
import { RegisterContext } from "../state/contexts";
import { selectIsOnline, selectStore } from "../state/selectors";
import { useNotices, useSessionState } from "./useApp";

/** Returns the first parameter of the action functions in `src/state/`. */
export function useRegister() {
  return useContext(RegisterContext);
}

/** Selects from the sync engine's snapshot: `records`, `outbox`, `rejections` and its metadata. */
export function useSyncData(selector) {
  return useZustandStore(useRegister().data, selector);
}

export function useSyncStatus(selector) {
  return useZustandStore(useRegister().status, selector);
}

export function useCartState(selector) {
  return useZustandStore(useRegister().cart, selector);
}

export function useScanState(selector) {
  return useZustandStore(useRegister().scans, selector);
}

/** Returns the collection `name` as an immutable map by id, with unsynced changes applied. */
export function useCollection(name) {
  return useSyncData((data) => data.records[name]);
}

export function useRecord(name, id) {
  return useSyncData((data) => data.records[name].get(id));
}

export function useStoreSettings() {
  return useSyncData((data) => selectStore(data.records));
}

export function useIsOnline() {
  return useSyncStatus(selectIsOnline);
}

export function useCurrentStaff() {
  const register = useRegister();
  const { staffId, role } = useSessionState(register.getSession);
  return useRecord("staffMembers", staffId) ?? { id: staffId, name: "", role };
}

export function usePermission(permission) {
  return hasPermission(useCurrentStaff().role, permission);
}

/** Loads the sales and refunds of the last 14 days, and returns whether they are in memory. */
export function useHistoryLoaded() {
  const { engine } = useRegister();
  const { showError } = useNotices();
  useEffect(() => {
    engine.loadHistory().catch(showError);
  }, [engine, showError]);
  return useSyncData((data) => data.isHistoryLoaded);
}
