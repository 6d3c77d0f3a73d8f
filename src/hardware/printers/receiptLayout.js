import { describeStaff } from "../../i18n/staffText";

// A receipt is a list of rows: `text`, `pair` (a label and a value), `rule` and `barcode`. The
// preview, the ESC/POS encoder and the HTML page all draw the same rows.

export const RULE = { type: "rule" };

export function buildText(text, options) {
  return { type: "text", align: "center", text, ...options };
}

export function buildPair(label, value, options) {
  return { type: "pair", label, value, ...options };
}

const EMPHASIZED = { isEmphasized: true };

/** `member` is the record just after the sale; leave it out once its totals may have moved on. */
export function buildSaleReceipt({ sale, cashier, member, exchangeRefund, ...context }) {
  const { t, formatters } = context;
  const { formatMoney, formatQuantity } = formatters;
  const { buildAmountRows, buildPointRows, buildMemberRows, buildReturnRows } =
    createRowBuilders(context);
  const title = t("receipt.sale", { number: sale.number });
  return [
    ...buildHeader(context, { title, staff: cashier, time: sale.createdAt }),
    ...sale.lines.flatMap((line) => [
      buildText(line.name, { align: "left" }),
      buildPair(
        `  ${formatQuantity(line.qty, line.unit)} × ${formatMoney(line.unitPrice)}`,
        formatMoney(line.amount),
      ),
    ]),
    RULE,
    buildPair(t("receipt.subtotal"), formatMoney(sale.subtotal)),
    ...sale.savings.flatMap(({ kind, name, amount }) =>
      buildAmountRows(name || t(`savings.${kind}`), -amount),
    ),
    ...buildAmountRows(t(sale.isTaxIncluded ? "receipt.includedTax" : "receipt.tax"), sale.tax),
    buildPair(t("receipt.total"), formatMoney(sale.total), EMPHASIZED),
    RULE,
    ...sale.payments.flatMap(({ method, amount, sourcePaymentId }) =>
      buildAmountRows(t(sourcePaymentId ? "receipt.exchangeCredit" : `methods.${method}`), amount),
    ),
    ...buildAmountRows(t("receipt.cashRounding"), sale.cashRounding),
    ...buildAmountRows(t("receipt.change"), sale.change),
    ...(exchangeRefund ? buildReturnRows(exchangeRefund) : []),
    ...buildPointRows(t("receipt.pointsRedeemed"), sale.pointsRedeemed),
    ...buildPointRows(t("receipt.pointsEarned"), sale.pointsEarned),
    ...(member ? buildMemberRows(member) : []),
    ...buildFooter(context),
    buildBarcode(sale.number),
  ];
}

export function buildRefundSlip({ refund, sale, staff, ...context }) {
  const { t, formatters } = context;
  const { formatMoney, formatQuantity } = formatters;
  const { buildAmountRows, buildPointRows, buildReturnRows } = createRowBuilders(context);
  const title = t("receipt.refund", { number: sale.number });
  const saleLines = new Map(sale.lines.map((line) => [line.id, line]));
  return [
    ...(refund.status === "voided" ? [buildText(t("receipt.voided"), EMPHASIZED)] : []),
    ...buildHeader(context, { title, staff, time: refund.createdAt }),
    ...refund.lines.flatMap(({ saleLineId, qty, amount }) => [
      buildText(saleLines.get(saleLineId).name, { align: "left" }),
      buildPair(`  ${formatQuantity(qty, saleLines.get(saleLineId).unit)}`, formatMoney(amount)),
    ]),
    RULE,
    buildPair(t("receipt.refundTotal"), formatMoney(refund.amount), EMPHASIZED),
    ...refund.payments.flatMap(({ creditedAmount }) =>
      buildAmountRows(t("receipt.exchangeCredit"), creditedAmount),
    ),
    ...buildReturnRows(refund),
    ...buildPointRows(t("receipt.pointsReversed"), refund.pointsReversed),
    ...buildPointRows(t("receipt.pointsReturned"), refund.pointsReturned),
    ...buildFooter(context),
    buildBarcode(sale.number),
  ];
}

export function buildTopUpSlip({ topUp, member, staff, time, ...context }) {
  const { t, formatters } = context;
  const { buildAmountRows, buildMemberRows } = createRowBuilders(context);
  const total = formatters.formatMoney(topUp.amount + topUp.bonus);
  return [
    ...buildHeader(context, { title: t("receipt.topUp"), staff, time }),
    ...buildAmountRows(t(`methods.${topUp.method}`), topUp.amount),
    ...buildAmountRows(t("receipt.bonus"), topUp.bonus),
    buildPair(t("receipt.topUpTotal"), total, EMPHASIZED),
    ...buildMemberRows(member),
    ...buildFooter(context),
  ];
}

/** Its ruler fills exactly one line when `columnCount` suits the paper. */
export function buildTestPage({ columnCount, time, ...context }) {
  return [
    ...buildHeader(context, { title: context.t("printing.testPrint"), time }),
    buildText(`<${"=".repeat(columnCount - 2)}>`),
    buildText(context.t("receipt.rulerHint")),
    RULE,
    buildPair("Crème brûlée", "€4.50"),
    buildPair("红富士苹果", "¥12.00"),
    buildBarcode("00-000000"),
  ];
}

export function markAsCopy(rows, t) {
  return [buildText(t("receipt.copy"), EMPHASIZED), ...rows];
}

/** Returns the part of a refund's `payment` that goes to the customer and not to an exchange. */
export function getReturnedAmount(payment) {
  return payment.amount - (payment.creditedAmount ?? 0);
}

export function buildHeader({ store, t, formatters }, { title, staff, time }) {
  return [
    buildText(store.name, EMPHASIZED),
    ...buildParagraph(store.receiptHeader),
    RULE,
    buildPair(title, describeStaff(t, staff)),
    buildText(formatters.formatDateTime(time), { align: "left" }),
    RULE,
  ];
}

function buildFooter({ store, t }) {
  return [RULE, ...buildParagraph(store.receiptFooter || t("receipt.thanks"))];
}

function buildParagraph(text) {
  return text ? text.split("\n").map((line) => buildText(line)) : [];
}

function buildBarcode(text) {
  return buildText(text, { type: "barcode" });
}

function createRowBuilders({ t, formatters: { formatMoney, formatNumber } }) {
  const buildAmountRows = (label, amount) =>
    amount ? [buildPair(label, formatMoney(amount))] : [];
  return {
    buildAmountRows,
    buildPointRows: (label, points) => (points ? [buildPair(label, formatNumber(points))] : []),
    buildMemberRows: (member) => [
      RULE,
      buildPair(t("receipt.member"), member.name),
      buildPair(t("receipt.points"), formatNumber(member.points)),
      buildPair(t("receipt.balance"), formatMoney(member.balance)),
    ],
    buildReturnRows: (refund) => [
      ...refund.payments.flatMap((payment) =>
        buildAmountRows(
          t("receipt.returnedTo", { method: t(`methods.${payment.method}`) }),
          getReturnedAmount(payment),
        ),
      ),
      ...buildAmountRows(t("receipt.cashRounding"), refund.cashRounding),
    ],
  };
}
