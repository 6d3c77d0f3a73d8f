import { checkFormatVersion } from "../storage/formatVersion";
import { createJsonStorage } from "../storage/jsonStorage";
import { loadDeviceStore } from "./devices";
import { createNoticeStore } from "./notices";
import { loadPersistentStore } from "./persistentStore";
import { loadSessionStore } from "./session";

/** Loads the state that belongs to the device rather than to a store. */
export async function loadAppState(services) {
  await checkFormatVersion(services.storage);
  const deviceStorage = createJsonStorage(services.storage, "device");
  const notices = createNoticeStore();
  const preferences = await loadPersistentStore({
    storage: deviceStorage,
    key: "preferences",
    initialState: { language: "system", appearance: "system" },
    onError: notices.getState().showError,
  });
  const devices = await loadDeviceStore(deviceStorage, notices.getState().showError);
  const session = await loadSessionStore(services, deviceStorage);
  return { services, deviceStorage, notices, preferences, devices, session };
}
