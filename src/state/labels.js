import { AppError } from "../domain/errors";
import { sumAmounts } from "../domain/money";
import { buildLabelSheetHtml } from "../hardware/printers/html";
import { buildLabel } from "../hardware/printers/labelLayout";
import { enqueuePrintJob, recordLabelPrices } from "./printQueue";

export const MAX_LABELS = 1000;

/** Queues `items`, each `{product, variant, copies}`, on the label printer. */
export function printLabels(register, { title, items, formatters }) {
  enqueuePrintJob(register, { kind: "label", title, labels: buildLabels(items, formatters) });
}

/** Prints `items` on A4 sheets through the print dialog. */
export async function printLabelSheet(register, { title, items, formatters }) {
  const labels = buildLabels(items, formatters);
  const isPrinted = await register.services.documents.printHtml(buildLabelSheetHtml(labels, title));
  if (isPrinted) recordLabelPrices(register, labels);
}

function buildLabels(items, formatters) {
  const count = sumAmounts(items, (item) => item.copies);
  if (count > MAX_LABELS) {
    const message = `labelCount=${count} exceeds ${MAX_LABELS}`;
    throw new AppError("too_many_labels", message, { details: { max: MAX_LABELS } });
  }
  return items.filter((item) => item.copies > 0).map((item) => buildLabel(item, formatters));
}
