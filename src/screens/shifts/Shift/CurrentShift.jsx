import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Divider from "../../../components/atoms/Divider/Divider";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Banner from "../../../components/molecules/Banner/Banner";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { calculateExpectedCash } from "../../../domain/shifts";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { useCollection } from "../../../hooks/useRegister";
import { describeStaff } from "../../../i18n/staffText";
import { describeCashEntry, describeCashLines, describeSalesLines } from "../shiftText";
import { useSalesSummary } from "../useSalesSummary";

export const CASH_ENTRY_ICONS = { paid_in: "add", paid_out: "remove" };

export default function CurrentShift({ shift, onOpenForm, onReport }) {
  const context = useLayoutContext();
  const { t, formatters } = context;
  const staffMembers = useCollection("staffMembers");
  const salesSummary = useSalesSummary(shift);
  const renderLine = (line) => <SummaryRow key={line.label} {...line} />;
  const describeAuthor = (staffId, timeText) =>
    [timeText, describeStaff(t, staffMembers.get(staffId))].filter(Boolean).join(" · ");

  function renderEntry(entry) {
    const { label, value } = describeCashEntry(context, entry);
    return (
      <ListRow
        key={entry.id}
        icon={CASH_ENTRY_ICONS[entry.kind]}
        tone={entry.kind === "paid_in" ? "success" : "warning"}
        title={label}
        subtitle={describeAuthor(entry.staffId, formatters.formatTime(entry.occurredAt))}
        value={value}
      />
    );
  }

  return (
    <ScrollBody>
      {shift.openingFloat === 0 && (
        <Banner
          tone="info"
          icon="cash-outline"
          message={t("shifts.floatPrompt")}
          action={{ label: t("shifts.addFloat"), onPress: () => onOpenForm("float") }}
        />
      )}
      <Card gap="sm">
        <Stack gap="none">
          <AppText variant="caption" color="secondary">
            {t("shifts.expectedCash")}
          </AppText>
          <AppText variant="headline" isNumeric>
            {formatters.formatMoney(calculateExpectedCash(shift))}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t("shifts.since", {
              details: describeAuthor(shift.openedBy, formatters.formatDateTime(shift.openedAt)),
            })}
          </AppText>
        </Stack>
        <Divider />
        {describeCashLines(context, shift).map(renderLine)}
      </Card>
      <Row>
        {Object.entries(CASH_ENTRY_ICONS).map(([kind, icon]) => (
          <Button
            key={kind}
            isCompact
            isFlexible
            variant="secondary"
            icon={icon}
            label={t(`shifts.kinds.${kind}`)}
            onPress={() => onOpenForm(kind)}
          />
        ))}
      </Row>
      {shift.cashEntries.length > 0 && <Card isList>{shift.cashEntries.map(renderEntry)}</Card>}
      {salesSummary && (
        <Section title={t("shifts.salesTitle")}>
          <Card gap="sm">{describeSalesLines(context, salesSummary).map(renderLine)}</Card>
        </Section>
      )}
      <Button
        isCompact
        variant="plain"
        icon="print-outline"
        label={t("shifts.report")}
        onPress={() => onReport(shift)}
      />
    </ScrollBody>
  );
}
