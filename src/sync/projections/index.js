import { createDraft } from "../draft";
import { intakeProjections } from "./intakes";
import { inventoryProjections } from "./inventory";
import { memberProjections } from "./members";
import { productProjections } from "./products";
import { promotionProjections } from "./promotions";
import { refundProjections } from "./refunds";
import { saleProjections } from "./sales";
import { shiftProjections } from "./shifts";
import { storeProjections } from "./stores";

// A projection is `(draft, operation) => void`. It predicts what the server will do with an
// operation; the pull that acknowledges the operation replaces the prediction.
const PROJECTIONS = {
  ...storeProjections,
  ...productProjections,
  ...inventoryProjections,
  ...intakeProjections,
  ...memberProjections,
  ...promotionProjections,
  ...shiftProjections,
  ...saleProjections,
  ...refundProjections,
};

/** Returns `records` with the effects of `operations`, which were made on `registerId`. */
export function projectOperations(records, operations, registerId) {
  const draft = createDraft(records);
  for (const operation of operations) {
    PROJECTIONS[operation.type]?.(draft, { ...operation, registerId });
  }
  return draft.records;
}

/** Tells whether the projection of `operation` reads a collection that is loaded on demand. */
export function needsHistory(operation) {
  return operation.type in refundProjections;
}
