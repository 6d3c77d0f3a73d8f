import { createStore } from "zustand/vanilla";

/** Loads a zustand store that saves its latest state under `key` after every change. */
export async function loadPersistentStore({ storage, key, initialState, onError }) {
  const savedState = await storage.readValue(key);
  const store = createStore(() => ({ ...initialState, ...savedState }));
  let isWriteQueued = false;
  store.subscribe(() => {
    if (isWriteQueued) return;
    isWriteQueued = true;
    storage
      .runExclusive(() => {
        isWriteQueued = false;
        return storage.writeValues({ [key]: store.getState() });
      })
      .catch(onError);
  });
  return store;
}
