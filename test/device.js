import { createInstance } from "i18next";
import { createStore } from "zustand/vanilla";

import { createFakeHardware } from "../dev/fakes/hardware";
import { createFakeServer } from "../dev/fakes/server";
import { createScanner } from "../src/hardware/scanner/scanner";
import { BUNDLES } from "../src/i18n/bundles";
import { loadAppState } from "../src/state/appState";
import { NOW } from "./builders";
import { createMemoryStorage } from "./memoryStorage";

export const PHONE = "+12025550101";

// The app's own instance imports a native module, which tests in plain Node cannot load.
export const i18n = createInstance();
i18n.init({ lng: "en", resources: {}, interpolation: { escapeValue: false } });
for (const bundle of BUNDLES.en) i18n.addResourceBundle("en", "translation", bundle, true);

/** A fake server on a fixed clock, with the `store` settings and `records` by collection. */
export function createServer({ store, records = {} } = {}) {
  const clock = { time: Date.parse(NOW), now: () => clock.time };
  const server = Object.assign(createFakeServer(clock), { clock });
  const [newStore] = server.listRecords("stores");
  server.putRecords("stores", [{ ...newStore, isSetUp: true, name: "Corner Shop", ...store }]);
  for (const [name, list] of Object.entries(records)) server.putRecords(name, list);
  return server;
}

/** The services of one device. `api` adds endpoints by resource; `services` replaces services. */
export function createDevice(server, { api: endpoints = {}, services = {} } = {}) {
  const api = server.createApi();
  for (const [name, functions] of Object.entries(endpoints))
    api[name] = { ...api[name], ...functions };
  const connection = createStore(() => true);
  const network = {
    subscribe(listener) {
      listener(connection.getState());
      return connection.subscribe((isConnected) => listener(isConnected));
    },
  };
  return {
    server,
    setOnline(isOnline) {
      server.isReachable = isOnline;
      connection.setState(isOnline);
    },
    services: {
      api,
      catalog: { lookup: api.catalog.lookUpBarcode },
      storage: createMemoryStorage(),
      tokenStorage: createMemoryStorage(),
      scanner: createScanner(),
      ...createFakeHardware(server.clock),
      i18n,
      clock: server.clock,
      network,
      ...services,
    },
  };
}

export async function signInDevice({ server, services }, role = "owner", phone = PHONE) {
  const { session } = await loadAppState(services);
  await services.api.auth.requestCode({ phone });
  await session.getState().signIn({ phone, code: server.readCode(phone) });
  const { staffId } = session.getState().session;
  server.putRecords("staffMembers", [{ id: staffId, name: "Sam Patel", role, active: true }]);
}
