import { createTextMatcher, normalizeSearchText } from "./textSearch";

/**
 * Filters the sales on this device like the server's `GET /sales`. `matchingIds` holds the ids of
 * the members and products that `filters.search` names.
 */
export function filterSales(sales, filters, matchingIds) {
  const { search, startsAt, endsAt, status, method, cashierId, memberId } = filters;
  const isTextMatch = createTextMatcher(search ?? "");
  const isSearchMatch = (sale) =>
    sale.number.includes(search) ||
    matchingIds.has(sale.memberId) ||
    sale.lines.some(
      (line) => matchingIds.has(line.productId) || isTextMatch(normalizeSearchText(line.name)),
    );

  return sales.filter(
    (sale) =>
      (!startsAt || sale.createdAt >= startsAt) &&
      (!endsAt || sale.createdAt < endsAt) &&
      (!status || sale.status === status) &&
      (!cashierId || sale.cashierId === cashierId) &&
      (!memberId || sale.memberId === memberId) &&
      (!method || sale.payments.some((payment) => payment.method === method)) &&
      (!search || isSearchMatch(sale)),
  );
}
