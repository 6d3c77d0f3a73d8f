import { buildReceiptHtml } from "../hardware/printers/html";
import {
  buildRefundSlip,
  buildSaleReceipt,
  buildTopUpSlip,
  getReturnedAmount,
} from "../hardware/printers/receiptLayout";
import { createFormatters } from "../i18n/formatters";
import { getOperationOutcome } from "./operations";
import {
  changeJobs,
  enqueuePrintJob,
  isQueueFull,
  PRINT_QUEUE_KEY,
  removePrintJobs,
  retryPrinting,
} from "./printQueue";

const hasReceiptPrinter = (register) => register.app.devices.getState().receipt !== null;

/** Prints any receipt `rows` on the receipt printer or, without one, through the print dialog. */
export async function printRows(register, { title, rows }) {
  if (hasReceiptPrinter(register)) enqueuePrintJob(register, { kind: "receipt", title, rows });
  else await register.services.documents.printHtml(buildReceiptHtml(rows, title));
}

export function shareRows(register, { title, rows }) {
  return register.services.documents.shareHtml(buildReceiptHtml(rows, title), title);
}

/** Opens the drawer that is plugged into the receipt printer, and prints nothing. */
export function openCashDrawer(register) {
  if (!hasReceiptPrinter(register) || isQueueFull(register, "receipt")) return;
  const title = register.services.i18n.t("shifts.openDrawer");
  enqueuePrintJob(register, { kind: "receipt", title, rows: [], opensDrawer: true });
}

export function printRefundSlip(register, { refund, sale }) {
  if (!hasReceiptPrinter(register)) return;
  const context = createLayoutContext(register);
  const staff = register.getRecords().staffMembers.get(refund.staffId);
  enqueuePrintJob(register, {
    kind: "receipt",
    title: context.t("receipt.refund", { number: sale.number }),
    rows: buildRefundSlip({ refund, sale, staff, ...context }),
    opensDrawer: returnsCash(refund),
  });
}

export function printTopUpSlip(register, { topUp, member }) {
  if (!hasReceiptPrinter(register)) return;
  const context = createLayoutContext(register);
  const staff = register.getRecords().staffMembers.get(register.getSession().staffId);
  enqueuePrintJob(register, {
    kind: "receipt",
    title: context.t("receipt.topUp"),
    rows: buildTopUpSlip({ topUp, member, staff, time: register.engine.getTime(), ...context }),
    opensDrawer: topUp.method === "cash",
  });
}

/**
 * Returns the storage `values` that save the receipt job in the sale's own transaction, and the
 * `onSaved` that then queues it. The job's id is the sale's.
 */
export function prepareSaleJob(register, saleId, operationId) {
  if (!hasReceiptPrinter(register) || isQueueFull(register, "receipt")) return null;
  const job = { id: saleId, kind: "receipt", createdAt: register.engine.getTime(), operationId };
  const addJob = (jobs) => [...jobs.filter(({ id }) => id !== saleId), job];
  return {
    values: { [PRINT_QUEUE_KEY]: { jobs: addJob(register.printQueue.getState().jobs) } },
    onSaved: () => changeJobs(register, addJob),
  };
}

/**
 * Builds the rows of each sale's job once the sale exists, which for a frozen cart is when the
 * server confirms it. Drops the job of a sale that the server refused.
 */
export function watchSaleJobs(register) {
  const { showError } = register.app.notices.getState();
  let timer;

  function resolveJob(job) {
    const sale = register.getRecords().sales.get(job.id);
    if (sale) return fillSaleJob(register, job, sale);
    if (getOperationOutcome(register, job.operationId).isPending) return undefined;
    if (register.data.getState().isHistoryLoaded) return removePrintJobs(register, [job.id]);
    return register.engine.loadHistory().catch(showError);
  }

  // The timer keeps the layout work out of the sale's own turn.
  function scheduleJobs() {
    const listJobs = () => register.printQueue.getState().jobs.filter((job) => job.operationId);
    clearTimeout(timer);
    if (listJobs().length > 0) timer = setTimeout(() => listJobs().forEach(resolveJob));
  }

  scheduleJobs();
  const cleanups = [register.data, register.printQueue].map((store) =>
    store.subscribe(scheduleJobs),
  );
  return () => {
    clearTimeout(timer);
    cleanups.forEach((cleanUp) => cleanUp());
  };
}

function fillSaleJob(register, { operationId, ...job }, sale) {
  const { staffMembers, members, refunds } = register.getRecords();
  const context = createLayoutContext(register);
  const cashier = staffMembers.get(sale.cashierId);
  const member = members.get(sale.memberId);
  const exchangeRefund = refunds.get(sale.exchangeRefundId);
  const isCashTender = ({ method, sourcePaymentId }) => method === "cash" && !sourcePaymentId;
  const filledJob = {
    ...job,
    title: context.t("receipt.sale", { number: sale.number }),
    rows: buildSaleReceipt({ sale, cashier, member, exchangeRefund, ...context }),
    opensDrawer: sale.payments.some(isCashTender) || returnsCash(exchangeRefund),
  };
  changeJobs(register, (jobs) => jobs.map((other) => (other.id === job.id ? filledJob : other)));
  retryPrinting(register, "receipt");
}

function returnsCash(refund) {
  const isCashReturn = (payment) => payment.method === "cash" && getReturnedAmount(payment) > 0;
  return refund?.payments.some(isCashReturn) ?? false;
}

function createLayoutContext(register) {
  const { t, language } = register.services.i18n;
  const store = register.getStore();
  return { store, t, formatters: createFormatters({ ...store, t, language }) };
}
