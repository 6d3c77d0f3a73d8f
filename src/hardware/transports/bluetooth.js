import { Buffer } from "buffer";

import { AppError } from "../../domain/errors";
import { findCharacteristics } from "./bluetoothProfiles";

// The payload of the smallest MTU. Cheap printers grant larger ones and then drop data.
const CHUNK_SIZE = 20;
const CONNECT_TIMEOUT_MS = 10_000;
// Disconnecting straight after a job loses its end, and reconnecting takes seconds.
const IDLE_TIMEOUT_MS = 60_000;
const LOCATION_SERVICES_DISABLED = 601;
const ERROR_CODES_BY_STATE = {
  PoweredOff: "bluetooth_off",
  Unauthorized: "bluetooth_denied",
  Unsupported: "bluetooth_unsupported",
};

/**
 * `getManager` returns the react-native-ble-plx manager. `permission` has `checkAccess` and
 * `requestAccess`, which resolve to whether the app may use Bluetooth.
 */
export function createBluetoothTransport(getManager, permission, options = {}) {
  const { chunkDelayMs = 20, searchDurationMs = 8000 } = options;

  async function requireAdapter(isPermitted) {
    const state = isPermitted ? await waitForState(getManager()) : "Unauthorized";
    if (state !== "PoweredOn") {
      throw new AppError(ERROR_CODES_BY_STATE[state], `Bluetooth state=${state}`);
    }
    return getManager();
  }

  /** Calls `onFound({address, name})` for each advertisement, until the time ends or `signal`. */
  async function searchDevices(onFound, signal) {
    const manager = await requireAdapter(await permission.requestAccess());
    if (signal.aborted) return;
    let timer;
    try {
      await new Promise((resolve, reject) => {
        timer = setTimeout(resolve, searchDurationMs);
        signal.addEventListener("abort", resolve);
        function handleResult(error, device) {
          const name = device?.localName ?? device?.name;
          if (error) reject(error);
          else if (name) onFound({ address: device.id, name });
        }
        // Many printers advertise no service, so a filtered scan would miss them.
        manager.startDeviceScan(null, null, handleResult).catch(reject);
      });
    } catch (cause) {
      const isLocationOff = cause.errorCode === LOCATION_SERVICES_DISABLED;
      throw wrapError(isLocationOff ? "location_off" : "bluetooth_search_failed", cause);
    } finally {
      clearTimeout(timer);
      await manager.stopDeviceScan();
    }
  }

  async function openLink({ address }, { role, onData, onLost }) {
    const manager = await requireAdapter(await permission.checkAccess());
    const subscriptions = [];
    function closeLink() {
      subscriptions.splice(0).forEach((subscription) => subscription.remove());
      // Cancelling rejects if the link is already down, which is the intended result.
      return Promise.allSettled([manager.cancelDeviceConnection(address)]);
    }

    try {
      const device = await manager.connectToDevice(address, { timeout: CONNECT_TIMEOUT_MS });
      const { writer, notifier } = await findCharacteristics(device, role);
      const reportLoss = () => subscriptions.length > 0 && onLost();
      const handleNotification = (error, characteristic) =>
        error ? reportLoss() : onData(Buffer.from(characteristic.value, "base64"));
      subscriptions.push(device.onDisconnected(reportLoss));
      if (onData) subscriptions.push(notifier.monitor(handleNotification));
      return { closeLink, writeBytes: (bytes) => writeChunks(writer, bytes, chunkDelayMs) };
    } catch (cause) {
      // A half-open link hides the device until it is switched off and on.
      await closeLink();
      throw wrapError("bluetooth_device_unreachable", cause);
    }
  }

  return { idleTimeoutMs: IDLE_TIMEOUT_MS, searchDevices, openLink };
}

function waitForState(manager) {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === "Unknown" || state === "Resetting") return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function writeChunks(writer, bytes, chunkDelayMs) {
  const buffer = Buffer.from(bytes);
  try {
    for (let start = 0; start < buffer.length; start += CHUNK_SIZE) {
      const value = buffer.toString("base64", start, start + CHUNK_SIZE);
      // Acknowledging the last chunk shows that the link outlived the job.
      const isLast = start + CHUNK_SIZE >= buffer.length;
      if (writer.isWritableWithResponse && (isLast || !writer.isWritableWithoutResponse)) {
        await writer.writeWithResponse(value);
      } else {
        await writer.writeWithoutResponse(value);
        await new Promise((resolve) => setTimeout(resolve, chunkDelayMs));
      }
    }
  } catch (cause) {
    throw wrapError("connection_lost", cause);
  }
}

function wrapError(code, cause) {
  return cause instanceof AppError ? cause : new AppError(code, cause.message, { cause });
}
