import { useStore as useZustandStore } from "zustand";

import { selectReadyJobs } from "../state/printQueue";
import { useApp, useServices } from "./useApp";
import { useRegister } from "./useRegister";

const SCALE_PROBLEMS = ["connecting", "silent", "disconnected"];

/** Returns the saved device of `kind` ("receipt", "label" or "scale"), or null. */
export function useDevice(kind) {
  return useZustandStore(useApp().devices, (devices) => devices[kind]);
}

/** `status` is "notSetUp", "ready", "printing" or "waiting"; `error` says why jobs wait. */
export function usePrinterStatus(kind) {
  const { printQueue, printStatus } = useRegister();
  const device = useDevice(kind);
  const jobs = selectReadyJobs(useZustandStore(printQueue).jobs, kind);
  const error = useZustandStore(printStatus, ({ errors }) => errors[kind] ?? null);
  if (!device) return { device, jobs, error: null, status: "notSetUp" };
  if (jobs.length === 0) return { device, jobs, error: null, status: "ready" };
  return { device, jobs, error, status: error ? "waiting" : "printing" };
}

/** `status` is "notSetUp", "connecting", "silent", "disconnected" or "ready". */
export function useScaleStatus() {
  const device = useDevice("scale");
  const status = useZustandStore(useServices().scale.state, (state) =>
    SCALE_PROBLEMS.includes(state.status) ? state.status : "ready",
  );
  return { device, status: device ? status : "notSetUp" };
}

/** Returns `{device, status}` for each of `receipt`, `label` and `scale`. */
export function useHardwareStatus() {
  return {
    receipt: usePrinterStatus("receipt"),
    label: usePrinterStatus("label"),
    scale: useScaleStatus(),
  };
}

/** Returns the scale's live `{status, kg, error}`. */
export function useScaleReading() {
  return useZustandStore(useServices().scale.state);
}

/** Returns "printed", "printing", "waiting" or "notPrinted" for the receipt of a recent sale. */
export function useReceiptStatus(saleId) {
  const { printQueue, printStatus } = useRegister();
  const isQueued = useZustandStore(printQueue, ({ jobs }) => jobs.some(({ id }) => id === saleId));
  const { errors, printedIds } = useZustandStore(printStatus);
  if (printedIds.includes(saleId)) return "printed";
  if (!isQueued) return "notPrinted";
  return errors.receipt ? "waiting" : "printing";
}
