import { getStockLevel, moveStock, setCountedStock } from "./inventory";

const SUPPLIER_DEFAULTS = { phone: "", note: "" };

export const intakeProjections = {
  "supplier.save": (draft, { payload }) =>
    draft.saveRecord("suppliers", payload, ["name"], SUPPLIER_DEFAULTS),
  "supplier.delete": (draft, { payload }) => draft.removeRecord("suppliers", payload.id),
  "intake.confirm": (draft, { payload, occurredAt }) => {
    for (const count of payload.openingCounts) {
      const isCounted = getStockLevel(draft, count.variantId).firstStockedAt !== null;
      if (!isCounted) setCountedStock(draft, count, occurredAt);
    }
    for (const { variantId, qty } of payload.lines.flatMap((line) => line.allocations)) {
      const firstStockedAt = getStockLevel(draft, variantId).firstStockedAt ?? occurredAt;
      moveStock(draft, variantId, qty, { firstStockedAt });
    }
  },
};
