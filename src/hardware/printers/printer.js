import { AppError } from "../../domain/errors";
import { createTaskQueue } from "../../storage/taskQueue";

export const PRINTER_KINDS = ["receipt", "label"];

const getDeviceKey = ({ address, port }) => `${address}:${port}`;

/** The `printer` service. A device is `{transport, address}`, with a `port` for TCP. */
export function createPrinter(transports) {
  // One channel for each physical printer, which may serve both kinds.
  const channels = new Map();
  let devicesByKind = {};

  function getChannel(device) {
    const key = getDeviceKey(device);
    if (!channels.has(key)) channels.set(key, createChannel(transports[device.transport], device));
    return channels.get(key);
  }

  return {
    /** Sets the device of each kind, and disconnects any other. */
    setDevices(devices) {
      devicesByKind = devices;
      const keys = Object.values(devices).filter(Boolean).map(getDeviceKey);
      for (const [key, channel] of channels) {
        if (!keys.includes(key)) channel.closeLink();
      }
    },

    checkConnection: (device) => getChannel(device).runWithLink(() => {}),

    async print(kind, bytes) {
      const device = devicesByKind[kind];
      if (!device) throw new AppError("printer_not_set_up", `kind=${kind} has no saved device`);
      await getChannel(device).runWithLink((link) => link.writeBytes(bytes));
    },
  };
}

/** Runs tasks one at a time on a link that stays open for the transport's `idleTimeoutMs`. */
function createChannel(transport, device) {
  const runTask = createTaskQueue();
  let link = null;
  let idleTimer;

  function closeLink() {
    clearTimeout(idleTimer);
    link?.closeLink();
    link = null;
  }

  async function runWithLink(task) {
    clearTimeout(idleTimer);
    try {
      link ??= await transport.openLink(device, { role: "printer", onLost: closeLink });
      await task(link);
    } catch (error) {
      closeLink();
      throw error;
    }
    if (link && transport.idleTimeoutMs) idleTimer = setTimeout(closeLink, transport.idleTimeoutMs);
    else closeLink();
  }

  return { closeLink, runWithLink: (task) => runTask(() => runWithLink(task)) };
}
