import { AppError } from "../domain/errors";
import { sumAmounts } from "../domain/money";
import { buildLabelSheetHtml } from "../hardware/printers/html";
import { enqueuePrintJob, recordLabelPrices } from "./printQueue";

export const MAX_LABELS = 1000;

/** Queues `labels`, from `buildLabel`, on the label printer. */
export function printLabels(register, { title, labels }) {
  checkLabelCount(labels);
  enqueuePrintJob(register, { kind: "label", title, labels });
}

/** Prints `labels` on A4 sheets through the print dialog. */
export async function printLabelSheet(register, { title, labels }) {
  checkLabelCount(labels);
  const isPrinted = await register.services.documents.printHtml(buildLabelSheetHtml(labels, title));
  if (isPrinted) recordLabelPrices(register, labels);
}

function checkLabelCount(labels) {
  const count = sumAmounts(labels, (label) => label.copies);
  if (count > MAX_LABELS) {
    const message = `labelCount=${count} exceeds ${MAX_LABELS}`;
    throw new AppError("too_many_labels", message, { details: { max: MAX_LABELS } });
  }
}
