import { AppError } from "../../src/domain/errors";
import { createHardwareServices } from "../../src/hardware/createHardwareServices";
import { createBluetoothTransport } from "../../src/hardware/transports/bluetooth";
import { createFakeBluetoothManager } from "./bluetoothManager";
import { createPeripherals, PERIPHERALS } from "./peripherals";

const GRANTED_PERMISSION = { checkAccess: async () => true, requestAccess: async () => true };

/** The app's own printer and scale drivers, connected to fake `peripherals`. */
export function createFakeHardware(clock, permission = GRANTED_PERMISSION) {
  const peripherals = createPeripherals();
  const bluetoothManager = createFakeBluetoothManager(peripherals);
  const timing = { chunkDelayMs: 0, searchDurationMs: 300 };
  const transports = {
    bluetooth: createBluetoothTransport(() => bluetoothManager, permission, timing),
    tcp: createFakeTcpTransport(peripherals),
  };
  return { ...createHardwareServices(transports, clock), peripherals, bluetoothManager };
}

function createFakeTcpTransport(peripherals) {
  async function openLink({ address }, { onData, onLost }) {
    const kind = PERIPHERALS.find(({ host }) => host === address)?.kind;
    if (!kind || !peripherals.isPluggedIn(kind)) {
      throw new AppError("network_device_unreachable", `no fake device has address=${address}`);
    }
    const cleanups = [peripherals.watchUnplugging(kind, onLost)];
    if (onData && kind === "scale") cleanups.push(peripherals.watchScaleFrames(onData));
    return {
      writeBytes: async (bytes) => kind !== "scale" && peripherals.receiveJob(kind, bytes),
      closeLink: () => cleanups.forEach((cleanUp) => cleanUp()),
    };
  }
  return { idleTimeoutMs: 0, openLink };
}
