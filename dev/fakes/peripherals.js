import { Buffer } from "buffer";
import { createStore } from "zustand/vanilla";

import { decodePrintout } from "./decodePrintout";

// The IP addresses are from a range reserved for documentation; nothing is sent to them.
export const PERIPHERALS = [
  { kind: "receipt", name: "Counter printer", id: "02:00:00:00:00:01", host: "192.0.2.1" },
  { kind: "label", name: "Shelf label printer", id: "02:00:00:00:00:02", host: "192.0.2.2" },
  { kind: "scale", name: "Counter scale", id: "02:00:00:00:00:03", host: "192.0.2.3" },
];

const FRAME_INTERVAL_MS = 200;

/** Two printers and a scale that streams "ST,GS" lines. Setting `state` operates them. */
export function createPeripherals() {
  const state = createStore(() => ({
    bluetoothState: "PoweredOn",
    unpluggedKinds: [],
    kg: 0.75,
    isMoving: false,
    // Each is `{kind, text}`, decoded from the bytes of one job.
    printouts: [],
  }));

  const isPluggedIn = (kind) => !state.getState().unpluggedKinds.includes(kind);

  function buildScaleFrame() {
    const { kg, isMoving } = state.getState();
    return Buffer.from(`${isMoving ? "US" : "ST"},GS,${kg.toFixed(3).padStart(8)}kg\r\n`);
  }

  return {
    state,
    isPluggedIn,
    /** Each of the two watchers returns the function that stops it. */
    watchUnplugging: (kind, listener) => state.subscribe(() => !isPluggedIn(kind) && listener()),
    watchScaleFrames(listener) {
      const timer = setInterval(() => listener(buildScaleFrame()), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    receiveJob(kind, bytes) {
      const printout = { kind, text: decodePrintout(bytes) };
      state.setState(({ printouts }) => ({ printouts: [...printouts, printout] }));
    },
  };
}
