import { calculateExpectedCash } from "../../domain/shifts";
import { buildHeader, buildPair, buildText, RULE } from "../../hardware/printers/receiptLayout";
import { describeStaff } from "../../i18n/staffText";
import {
  describeCashEntry,
  describeCashLines,
  describeDifference,
  describeSalesLines,
} from "./shiftText";

/** Returns the receipt rows of `shift`. An open shift is reported as it stands at `now`. */
export function buildShiftReport({ shift, salesSummary, staffMembers, now, ...context }) {
  const { t, formatters } = context;
  const { formatMoney, formatDateTime } = formatters;
  const buildLine = ({ label, value }) => buildPair(label, value);
  const buildSection = (lines) => (lines.length > 0 ? [...lines.map(buildLine), RULE] : []);
  const buildCountRows = () => [
    buildPair(t("shifts.countedCash"), formatMoney(shift.countedCash)),
    RULE,
    buildText(describeDifference(context, shift).label, { isEmphasized: true }),
  ];
  return [
    ...buildHeader(context, {
      title: t("shifts.report"),
      staff: staffMembers.get(shift.closedBy),
      time: shift.closedAt ?? now,
    }),
    buildPair(t("shifts.openedBy"), describeStaff(t, staffMembers.get(shift.openedBy))),
    buildText(formatDateTime(shift.openedAt), { align: "left" }),
    RULE,
    ...buildSection(salesSummary ? describeSalesLines(context, salesSummary) : []),
    ...buildSection(shift.cashEntries.map((entry) => describeCashEntry(context, entry))),
    ...describeCashLines(context, shift).map(buildLine),
    buildPair(t("shifts.expectedCash"), formatMoney(calculateExpectedCash(shift))),
    ...(shift.closedAt ? buildCountRows() : [RULE, buildText(t("shifts.stillOpen"))]),
    ...(shift.note ? [buildText(shift.note)] : []),
  ];
}
