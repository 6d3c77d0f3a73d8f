import { createApi } from "../../src/api";
import { createHttpClient } from "../../src/api/client";
import { loadAppState } from "../../src/state/appState";
import { openRegister } from "../../src/state/register";
import { createDevice, createServer } from "../device";
import { addNetworkFaults, addStorageFaults } from "./faults";

/** A device that runs the app's state, sync and storage code, with the real server's sync API. */
export async function createFaultyDevice({
  serverUrl,
  grant,
  clockOffsetMs,
  injectFault,
  onSaleCompleted,
}) {
  const { services } = createDevice(createServer());
  const { sync } = createApi(createHttpClient(serverUrl));
  const device = { role: grant.role, clockOffsetMs, isOffline: false, process: null, launchApp };
  const networkOptions = { injectFault, isOffline: () => device.isOffline };
  services.clock = { now: () => Date.now() + device.clockOffsetMs };
  services.api.sync = {
    pushOperations: addNetworkFaults(sync.pushOperations, networkOptions),
    pullChanges: addNetworkFaults(sync.pullChanges, networkOptions),
  };
  await (await loadAppState(services)).session.getState().startSession(grant);

  /** Starts the app unless it is running. `process.exit` resolves when it is killed. */
  async function launchApp() {
    while (!device.process?.isAlive) {
      const appProcess = { isAlive: true, register: null };
      let killProcess;
      appProcess.exit = new Promise((resolve) => {
        killProcess = () => {
          appProcess.isAlive = false;
          appProcess.register?.closeRegister();
          resolve();
        };
      });
      const storage = addStorageFaults(services.storage, {
        injectFault,
        killProcess,
        isAlive: () => appProcess.isAlive,
      });
      appProcess.register = await openRegister(await loadAppState({ ...services, storage }));
      if (!appProcess.isAlive) appProcess.register.closeRegister();
      const reportSale = ({ completedSaleId }) =>
        completedSaleId && onSaleCompleted(completedSaleId);
      reportSale(appProcess.register.cart.getState());
      appProcess.register.cart.subscribe(reportSale);
      device.process = appProcess;
    }
    return device.process;
  }

  return device;
}
