const SALES_ROLES = ["owner", "cashier"];
const STOCK_ROLES = ["owner", "clerk"];

// The server enforces the same table.
const ROLES_BY_PERMISSION = {
  // Sales, refunds, members and shifts.
  sell: SALES_ROLES,
  // Products, stock, labels, imports and cost.
  manageStock: STOCK_ROLES,
  // Promotions, settings, staff, reports, voids and pay-outs.
  manageStore: ["owner"],
};

/** An undefined `permission` is granted to every role. */
export function hasPermission(role, permission) {
  return permission === undefined || ROLES_BY_PERMISSION[permission].includes(role);
}
