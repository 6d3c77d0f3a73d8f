import { buildProduct, buildUnit, buildVariant } from "./builders";
import { renderApp } from "./renderApp";

export const DRINKS = { id: "drinks", name: "Drinks", icon: "water", color: "info" };
export const TEA = buildProduct({ categoryId: DRINKS.id, unitConversions: [buildUnit()] });
export const BUN = buildProduct({ name: "Bun", price: 100, variants: [buildVariant()] });
export const TEE = buildProduct({
  name: "Tee",
  price: 1400,
  variants: ["S", "M"].map((size) => buildVariant({ attrs: { size } })),
});

export function renderProducts({ path = "products", records, alertsByKind, ...options } = {}) {
  const alerts = {
    restock: [],
    slowMoving: [{ productId: BUN.id, idleDays: 41 }],
    ...alertsByKind,
  };
  return renderApp({
    path,
    records: { categories: [DRINKS], products: [TEA, BUN, TEE], ...records },
    api: {
      alerts: { getStockAlerts: async () => alerts },
      products: { listCosts: async ([id]) => [{ id, cost: 150 }] },
    },
    ...options,
  });
}

export const listPayloads = ({ server }) => server.appliedOperations.map(({ payload }) => payload);
