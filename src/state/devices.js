import { loadPersistentStore } from "./persistentStore";

const DEFAULT_OPTIONS = {
  receipt: { columnCount: 32 },
  label: { language: "tspl", sizeName: "40x30", isRotated: false },
  scale: { protocol: "continuous" },
};

/** Each kind holds null, or its `{transport, address, name}` and its options. */
export function loadDeviceStore(storage, onError) {
  const initialState = { receipt: null, label: null, scale: null };
  return loadPersistentStore({ storage, key: "devices", initialState, onError });
}

/** Saves `device` as this register's `kind`. A printer has to answer first. */
export async function connectDevice(register, kind, device) {
  if (kind !== "scale") await register.services.printer.checkConnection(device);
  register.app.devices.setState({ [kind]: { ...DEFAULT_OPTIONS[kind], ...device } });
}

export function setDeviceOptions(register, kind, options) {
  register.app.devices.setState((devices) => ({ [kind]: { ...devices[kind], ...options } }));
}

export function forgetDevice(register, kind) {
  register.app.devices.setState({ [kind]: null });
}

/** Keeps the drivers on the saved devices. Returns the function that disconnects them. */
export function watchDevices({ app, services }) {
  function applyDevices({ scale, ...printers }) {
    services.printer.setDevices(printers);
    services.scale.setDevice(scale);
  }
  applyDevices(app.devices.getState());
  const unsubscribe = app.devices.subscribe(applyDevices);
  return () => {
    unsubscribe();
    applyDevices({ scale: null });
  };
}
