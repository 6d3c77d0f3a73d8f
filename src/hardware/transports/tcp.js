import { AppError } from "../../domain/errors";

// Each accepted chunk restarts the timeout, so a long job on a slow printer does not expire.
const CHUNK_SIZE = 4096;

/** `net` is react-native-tcp-socket, or Node's module with the same interface. */
export function createTcpTransport(net, { timeoutMs = 10_000 } = {}) {
  async function openLink({ address, port }, { onData, onLost }) {
    const socket = net.createConnection({ host: address, port, connectTimeout: timeoutMs });
    let isOpen = false;
    let failStep;

    /** Waits for the callback that `startStep` receives, or for a socket error or the timeout. */
    async function runStep(errorCode, startStep) {
      let timer;
      try {
        await new Promise((resolve, reject) => {
          failStep = reject;
          timer = setTimeout(() => reject(new Error(`timeoutMs=${timeoutMs} elapsed`)), timeoutMs);
          startStep((error) => (error ? reject(error) : resolve()));
        });
      } catch (cause) {
        socket.destroy();
        throw new AppError(errorCode, `${address}:${port}: ${cause.message}`, { cause });
      } finally {
        clearTimeout(timer);
      }
    }

    function handleLoss(error) {
      failStep(error);
      if (!isOpen) return;
      isOpen = false;
      onLost();
    }

    socket.on("data", (bytes) => onData?.(bytes));
    socket.on("error", handleLoss);
    socket.on("close", () => handleLoss(new Error("the socket closed")));
    await runStep("network_device_unreachable", (finish) => socket.once("connect", finish));
    isOpen = true;

    return {
      async writeBytes(bytes) {
        for (let start = 0; start < bytes.length; start += CHUNK_SIZE) {
          const chunk = bytes.slice(start, start + CHUNK_SIZE);
          await runStep("connection_lost", (finish) => socket.write(chunk, undefined, finish));
        }
      },
      closeLink() {
        isOpen = false;
        socket.end();
      },
    };
  }

  // Port 9100 serves one client at a time, and other registers may share the printer.
  return { idleTimeoutMs: 0, openLink };
}
