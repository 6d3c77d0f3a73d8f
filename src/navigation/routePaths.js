/** Converts a route name such as "SaleDetail" to its path, "sale-detail". */
export function getRoutePath(routeName) {
  return routeName.replace(/\B[A-Z]/g, "-$&").toLowerCase();
}
