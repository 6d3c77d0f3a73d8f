import { v4 as generateId } from "uuid";
import { createStore } from "zustand/vanilla";

import { AppError } from "../domain/errors";
import { encodeEscPosLabels, encodeReceipt } from "../hardware/printers/escPos";
import { LABEL_SIZES } from "../hardware/printers/labelLayout";
import { PRINTER_KINDS } from "../hardware/printers/printer";
import { encodeTsplLabels } from "../hardware/printers/tspl";
import { loadPersistentStore } from "./persistentStore";

export const PRINT_QUEUE_KEY = "printQueue";

const MAX_WAITING_JOBS = 50;
const RETRY_DELAY_MS = 15_000;
// A job that prints later than this must not open a drawer that nobody is watching.
const DRAWER_TIMEOUT_MS = 60_000;
const LABEL_ENCODERS = { tspl: encodeTsplLabels, escPos: encodeEscPosLabels };

/**
 * Loads the register's printing state. A job is `{id, kind, title, createdAt}` with `labels`, or
 * with `rows` and `opensDrawer`. A sale's job has an `operationId` until its rows are built.
 */
export async function loadPrintStores(storage, onError) {
  const loadStore = (key, initialState) =>
    loadPersistentStore({ storage, key, initialState, onError });
  return {
    printQueue: await loadStore(PRINT_QUEUE_KEY, { jobs: [] }),
    // Variant id -> the price on its last label.
    labelPrices: await loadStore("labelPrices", {}),
    // `errors` maps a kind to its last failure.
    printStatus: createStore(() => ({ errors: {}, printedIds: [] })),
  };
}

/** Returns the `jobs` that the printer of `kind` can print, oldest first. */
export function selectReadyJobs(jobs, kind) {
  return jobs.filter((job) => job.kind === kind && !job.operationId);
}

export function isQueueFull(register, kind) {
  return selectReadyJobs(register.printQueue.getState().jobs, kind).length >= MAX_WAITING_JOBS;
}

export function changeJobs(register, change) {
  register.printQueue.setState(({ jobs }) => ({ jobs: change(jobs) }));
}

export function enqueuePrintJob(register, fields) {
  if (isQueueFull(register, fields.kind)) {
    const message = `kind=${fields.kind} has ${MAX_WAITING_JOBS} waiting jobs`;
    throw new AppError("print_queue_full", message, { details: { max: MAX_WAITING_JOBS } });
  }
  const job = { id: generateId(), createdAt: register.engine.getTime(), ...fields };
  changeJobs(register, (jobs) => [...jobs, job]);
  retryPrinting(register, job.kind);
}

export function removePrintJobs(register, ids) {
  changeJobs(register, (jobs) => jobs.filter((job) => !ids.includes(job.id)));
}

/** Clearing the error is what lets `watchPrintQueue` try the printer again. */
export function retryPrinting(register, kind) {
  setPrintError(register, kind, null);
}

export function recordLabelPrices(register, labels) {
  const entries = labels
    .filter((label) => label.variantId)
    .map((label) => [label.variantId, label.price]);
  register.labelPrices.setState(Object.fromEntries(entries));
}

/** Prints each kind's jobs in order, independently of the other kind's. */
export function watchPrintQueue(register) {
  const cleanups = PRINTER_KINDS.flatMap((kind) => startWorker(register, kind));
  return () => cleanups.forEach((cleanUp) => cleanUp());
}

function startWorker(register, kind) {
  const { app, printQueue, printStatus } = register;
  let isBusy = false;
  let isStopped = false;
  let hasReportedError = false;
  let retryTimer;

  async function printNextJob() {
    const [job] = selectReadyJobs(printQueue.getState().jobs, kind);
    const device = app.devices.getState()[kind];
    if (!job || !device || isBusy || isStopped || printStatus.getState().errors[kind]) return;
    isBusy = true;
    clearTimeout(retryTimer);
    try {
      await register.services.printer.print(kind, encodeJob(register, job, device));
      hasReportedError = false;
      if (!isStopped) finishJob(register, job);
    } catch (error) {
      if (!isStopped) handleError(error);
    }
    isBusy = false;
    printNextJob();
  }

  function handleError(error) {
    setPrintError(register, kind, error);
    if (!hasReportedError) {
      const notice = new AppError("print_waiting", `kind=${kind} failed`, { cause: error });
      app.notices.getState().showError(notice);
    }
    hasReportedError = true;
    // Part of an interrupted job is on paper, so a timer could repeat that part without end.
    if (error.code === "connection_lost") return;
    retryTimer = setTimeout(() => retryPrinting(register, kind), RETRY_DELAY_MS);
  }

  printNextJob();
  return [
    printQueue.subscribe(printNextJob),
    printStatus.subscribe(printNextJob),
    app.devices.subscribe(() => retryPrinting(register, kind)),
    () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  ];
}

function encodeJob(register, job, { columnCount, language, sizeName, isRotated }) {
  if (job.labels) {
    return LABEL_ENCODERS[language](job.labels, { size: LABEL_SIZES[sizeName], isRotated });
  }
  const isRecent = register.engine.getTime() - job.createdAt < DRAWER_TIMEOUT_MS;
  return encodeReceipt(job.rows, { columnCount, opensDrawer: job.opensDrawer && isRecent });
}

function finishJob(register, job) {
  if (job.labels) recordLabelPrices(register, job.labels);
  register.printStatus.setState(({ printedIds }) => ({
    printedIds: [...printedIds.slice(-MAX_WAITING_JOBS), job.id],
  }));
  removePrintJobs(register, [job.id]);
}

function setPrintError(register, kind, error) {
  register.printStatus.setState(({ errors }) => ({ errors: { ...errors, [kind]: error } }));
}
