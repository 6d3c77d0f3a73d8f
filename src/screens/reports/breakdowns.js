import { describeStaff } from "../../i18n/staffText";

// For each grouping: the figure that a row shows, and the further figures of its subtitle.
// A rise of a neutral figure is neither good nor bad news. Overlapping rows share sales, so their
// further figures have no total.
export const BREAKDOWNS = {
  time: { figure: "netSales", details: ["saleCount", "refundAmount"] },
  product: { figure: "netSales", details: ["qty", "netSales", "grossProfit", "uncostedSales"] },
  category: { figure: "netSales", details: ["grossProfit", "uncostedSales"] },
  cashier: { figure: "netSales", details: ["saleCount", "refundAmount"] },
  member: { figure: "netSales", details: ["saleCount", "refundAmount"] },
  tender: {
    figure: "amount",
    details: ["paymentCount", "refundAmount", "topUpAmount"],
    titleKeyPrefix: "methods",
  },
  promotion: {
    figure: "discountAmount",
    details: ["saleCount", "salesAmount", "grossProfit"],
    isNeutral: true,
    hasOverlappingRows: true,
  },
  tax: { figure: "taxAmount", details: ["netSales"], isNeutral: true },
  stock: { figure: "costValue", details: ["productCount", "retailValue", "uncostedProductCount"] },
  waste: { figure: "costValue", details: ["qty", "shortfallAmount"], isNeutral: true },
  staff: {
    figure: "amount",
    details: ["discountAmount", "refundCount", "refundAmount", "flagCount"],
    isNeutral: true,
  },
  expense: {
    figure: "amount",
    details: ["expenseCount", "deductedAmount"],
    titleKeyPrefix: "expenses.categories",
    isNeutral: true,
  },
};

// `context` is the result of `useLayoutContext`.

export function getRowTitle({ t }, groupBy, { id, name, role }) {
  const { titleKeyPrefix } = BREAKDOWNS[groupBy];
  if (titleKeyPrefix) return t(`${titleKeyPrefix}.${id}`);
  if (role) return describeStaff(t, { name, role });
  return name || t([`reports.${groupBy}.unnamed`, "reports.unnamed"]);
}

export function formatFigure({ t, formatters }, row, figure) {
  const value = row[figure];
  if (value === null) return t("reports.noCost");
  if (figure === "qty" && row.unit) return formatters.formatQuantity(value, row.unit);
  const isCount = figure === "qty" || figure.endsWith("Count");
  return isCount ? formatters.formatNumber(value) : formatters.formatMoney(value);
}

/**
 * Joins those of `figures` that are not zero, such as "12 sales · $4.00 refunded".
 * A message with the suffix `_<groupBy>` replaces a figure's usual wording.
 */
export function describeFigures(context, row, figures, groupBy) {
  const describeFigure = (figure) =>
    context.t(`reports.details.${figure}`, {
      context: groupBy,
      count: row[figure],
      value: formatFigure(context, row, figure),
    });
  return figures
    .filter((figure) => row[figure])
    .map(describeFigure)
    .join(" · ");
}
