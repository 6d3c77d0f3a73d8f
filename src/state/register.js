import { createStore } from "zustand/vanilla";

import { createBarcodeIndex } from "../domain/barcodes/barcodeIndex";
import { createJsonStorage } from "../storage/jsonStorage";
import { createSyncEngine } from "../sync/syncEngine";
import { loadCartStore } from "./cart";
import { watchDevices } from "./devices";
import { watchFrozenCarts } from "./frozenCarts";
import { loadPrintStores, watchPrintQueue } from "./printQueue";
import { watchSaleJobs } from "./receipts";
import { createScanStore } from "./scanning";
import { selectStore } from "./selectors";
import { createQueryClient, watchServerQueries } from "./serverQueries";
import { loadSupportStores } from "./support/chats";
import { startChatSync } from "./support/chatSync";

/**
 * Opens the signed-in store on this device: its local copy, its cart and its sync.
 * The action functions in this directory take the result as their first parameter.
 */
export async function openRegister(app) {
  const { services, notices } = app;
  const { session, getToken, endSession } = app.session.getState();
  const storage = createJsonStorage(services.storage, `stores/${session.storeId}`);
  const data = createStore(() => ({}));
  const status = createStore(() => ({
    isConnected: true,
    isSyncing: false,
    error: null,
    downloadProgress: 0,
  }));
  const engine = await createSyncEngine({
    api: services.api,
    clock: services.clock,
    storage,
    registerId: session.registerId,
    getToken,
    onCommit: data.setState,
    onStatus: status.setState,
    onUnauthorized: () => endSession({ isExpired: true }),
  });
  const findByBarcode = createBarcodeIndex();
  const getRecords = () => data.getState().records;

  const register = {
    app,
    services,
    storage,
    engine,
    data,
    status,
    cart: await loadCartStore(storage, notices.getState().showError),
    ...(await loadPrintStores(storage, notices.getState().showError)),
    support: await loadSupportStores(storage, notices.getState().showError),
    queryClient: createQueryClient(),
    scans: createScanStore(),
    socket: services.api.connectSocket(getToken),
    // Screens stay mounted for a moment after the session ends.
    getSession: () => app.session.getState().session ?? session,
    getRecords,
    getStore: () => selectStore(getRecords()),
    findByBarcode: (barcode) => findByBarcode(getRecords().products, barcode),
    closeRegister: () => cleanups.forEach((cleanUp) => cleanUp()),
  };

  register.socket.on("connect", engine.requestSync);
  register.socket.on("records_changed", engine.requestSync);
  register.chatSync = startChatSync(register);
  const cleanups = [
    engine.stopSync,
    register.chatSync.stopSync,
    () => register.socket.disconnect(),
    watchFrozenCarts(register),
    watchServerQueries(register),
    watchDevices(register),
    watchPrintQueue(register),
    watchSaleJobs(register),
    services.network.subscribe((isConnected) => {
      status.setState({ isConnected });
      if (isConnected) engine.requestSync();
    }),
  ];
  // Builds the barcode index now, so that the first scan does not wait for it.
  register.findByBarcode("");
  return register;
}
