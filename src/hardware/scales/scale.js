import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { AppError } from "../../domain/errors";
import { shiftDecimal } from "../../domain/numberInput";
import { createFrameParser, SCALE_PROTOCOLS } from "./protocols";

const POLL_INTERVAL_MS = 250;
const MAX_READING_AGE_MS = 1500;
const RECONNECT_DELAY_MS = 2000;
// A network adapter that loses power never closes its socket, so silence also ends a link.
const MAX_SILENT_POLLS = 40;

/**
 * The `scale` service. `state` holds `{status, kg, error}`, where `status` is a reading's status,
 * "connecting", "silent" (no fresh reading) or "disconnected" (with the `error`).
 */
export function createScale(transports, clock) {
  const state = createStore(() => ({ status: "connecting", kg: null, error: null }));
  let currentDevice = null;
  let stopMonitor = null;
  let updatedAt = 0;

  function publishState({ status, grams = null, error = null }) {
    updatedAt = clock.now();
    const nextState = { status, kg: grams === null ? null : shiftDecimal(grams, -3), error };
    if (!shallow(nextState, state.getState())) state.setState(nextState);
  }

  function expireReading() {
    const isStale = clock.now() - updatedAt > MAX_READING_AGE_MS;
    if (isStale && !state.getState().error) publishState({ status: "silent" });
  }

  return {
    state,

    /** Stays connected to `device`, `{transport, address, protocol}`, until the next call. */
    setDevice(device) {
      if (device === currentDevice) return;
      currentDevice = device;
      stopMonitor?.();
      publishState({ status: "connecting" });
      const callbacks = { onState: publishState, onPoll: expireReading };
      stopMonitor = device && monitorScale(transports[device.transport], device, callbacks);
    },

    /** Returns the weight in kg. Throws unless it is stable, fresh and positive. */
    read() {
      expireReading();
      const { status, kg } = state.getState();
      if (status === "stable" && kg > 0) return kg;
      throw new AppError("no_stable_weight", `scale has status=${status} and kg=${kg}`);
    },
  };
}

/** Connects, polls and reconnects. Returns the function that stops it. */
function monitorScale(transport, device, { onState, onPoll }) {
  const protocol = SCALE_PROTOCOLS[device.protocol];
  let isStopped = false;
  let link = null;
  let pollTimer;
  let reconnectTimer;

  function closeLink() {
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    link?.closeLink();
    link = null;
  }

  function handleError(error) {
    if (isStopped) return;
    onState({ status: "disconnected", error });
    reopenLink();
  }

  function reopenLink() {
    closeLink();
    reconnectTimer = setTimeout(() => openLink().catch(handleError), RECONNECT_DELAY_MS);
  }

  function sendBytes(bytes) {
    if (bytes) link?.writeBytes(bytes).catch(handleError);
  }

  async function openLink() {
    const parseBytes = createFrameParser(protocol);
    let silentPollCount = 0;
    link = await transport.openLink(device, {
      role: "scale",
      onData(bytes) {
        if (isStopped) return;
        silentPollCount = 0;
        sendBytes(protocol.getReply?.(bytes));
        parseBytes(bytes).forEach(onState);
      },
      onLost: () => handleError(new AppError("connection_lost", `address=${device.address}`)),
    });
    if (isStopped) {
      closeLink();
      return;
    }
    onState({ status: "connecting" });
    pollTimer = setInterval(() => {
      onPoll();
      silentPollCount += 1;
      if (silentPollCount > MAX_SILENT_POLLS) reopenLink();
      else sendBytes(protocol.pollBytes);
    }, POLL_INTERVAL_MS);
  }

  openLink().catch(handleError);
  return function stopMonitor() {
    isStopped = true;
    closeLink();
  };
}
