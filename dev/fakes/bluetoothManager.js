import { Buffer } from "buffer";

import { PERIPHERALS } from "./peripherals";

const MAX_PAYLOAD_SIZE = 20;
const PRINTER_UUIDS = ["18f0", "2af1"];
const SCALE_UUIDS = ["ffe0", "ffe1"];
const LINE_NOISE = Buffer.from([0x00, 0xff]);

/** The part of react-native-ble-plx's BleManager that the app uses, over `peripherals`. */
export function createFakeBluetoothManager(peripherals) {
  const connectedIds = new Set();
  return {
    connectedIds,
    onStateChange(listener) {
      Promise.resolve(peripherals.state.getState().bluetoothState).then(listener);
      return { remove() {} };
    },
    async startDeviceScan(_serviceUuids, _options, listener) {
      for (const { kind, id, name } of PERIPHERALS) {
        if (peripherals.isPluggedIn(kind)) listener(null, { id, name });
      }
    },
    async stopDeviceScan() {},
    async connectToDevice(id) {
      const { kind } = PERIPHERALS.find((peripheral) => peripheral.id === id);
      if (!peripherals.isPluggedIn(kind)) throw new Error(`Device ${id} connection failed`);
      connectedIds.add(id);
      return createDevice(peripherals, id, kind);
    },
    async cancelDeviceConnection(id) {
      if (!connectedIds.delete(id)) throw new Error(`Device ${id} is not connected`);
    },
  };
}

function createDevice(peripherals, id, kind) {
  const [serviceUuid, uuid] = (kind === "scale" ? SCALE_UUIDS : PRINTER_UUIDS).map(
    (shortId) => `0000${shortId}-0000-1000-8000-00805f9b34fb`,
  );
  const characteristic = { uuid, ...createCharacteristic(peripherals, kind) };
  return {
    id,
    async discoverAllServicesAndCharacteristics() {},
    services: async () => [{ uuid: serviceUuid, characteristics: async () => [characteristic] }],
    onDisconnected: (listener) => ({ remove: peripherals.watchUnplugging(kind, listener) }),
  };
}

function createCharacteristic(peripherals, kind) {
  const chunks = [];
  async function receiveChunk(value) {
    if (!peripherals.isPluggedIn(kind)) throw new Error("Device was disconnected");
    // A real link drops whatever exceeds its payload size.
    chunks.push(Buffer.from(value, "base64").slice(0, MAX_PAYLOAD_SIZE));
  }
  return {
    isWritableWithResponse: true,
    isWritableWithoutResponse: true,
    isNotifiable: kind === "scale",
    writeWithoutResponse: receiveChunk,
    async writeWithResponse(value) {
      await receiveChunk(value);
      const bytes = Buffer.concat(chunks.splice(0));
      if (kind !== "scale") peripherals.receiveJob(kind, bytes);
    },
    /** Sends each frame in two notifications, after line noise. */
    monitor: (listener) => ({
      remove: peripherals.watchScaleFrames((frame) => {
        for (const part of [LINE_NOISE, frame.slice(0, 11), frame.slice(11)]) {
          listener(null, { value: part.toString("base64") });
        }
      }),
    }),
  };
}
