import { differenceInDays } from "date-fns";

import { summarizeSales } from "../domain/shifts";
import { HISTORY_DAYS } from "../storage/historyCollection";
import { enqueueOperation } from "./operations";

/** Returns null for a shift so old that the register no longer holds all of its sales. */
export function getSalesSummary(register, shift, history) {
  const isComplete = differenceInDays(register.engine.getTime(), shift.openedAt) < HISTORY_DAYS;
  return isComplete ? summarizeSales(shift, history) : null;
}

export async function closeShift(register, shift, { countedCash, note }) {
  await register.engine.loadHistory();
  const salesSummary = getSalesSummary(register, shift, register.getRecords());
  await enqueueOperation(register, "shift.close", { countedCash, note, salesSummary });
}
