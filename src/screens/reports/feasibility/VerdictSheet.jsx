import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Section from "../../../components/molecules/Section/Section";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { useFormatters } from "../../../hooks/useFormatters";
import Caption from "../parts/Caption";

const VERDICT_APPEARANCES = {
  meets_baseline: { icon: "thumbs-up-outline", tone: "success" },
  no_baseline: { icon: "checkmark", tone: "info" },
  below_baseline: { icon: "trending-down", tone: "warning" },
  slow_recovery: { icon: "hourglass-outline", tone: "warning" },
  loss: { icon: "thumbs-down-outline", tone: "error" },
};

export default function VerdictSheet({ assessment, baselineName, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useFormatters();
  const { verdict, baseline } = assessment;

  /** `formats` maps the name of each figure to its formatter. */
  const renderFigures = (figures, formats) => (
    <Card gap="sm">
      {Object.entries(formats).map(([name, format]) => (
        <SummaryRow
          key={name}
          label={t(`feasibility.${name}`)}
          value={figures[name] === null ? t("feasibility.never") : format(figures[name])}
        />
      ))}
    </Card>
  );

  return (
    <Sheet
      title={t("reports.feasibility.title")}
      footer={<Button label={t("feasibility.tryAgain")} onPress={onClose} />}
      onClose={onClose}
    >
      <Row gap="md">
        <IconTile isRound size={56} {...VERDICT_APPEARANCES[verdict]} />
        <Stack isFlexible gap="none">
          <AppText variant="title">{t(`feasibility.${verdict}.title`)}</AppText>
          <Caption text={t(`feasibility.${verdict}.message`)} />
        </Stack>
      </Row>
      {renderFigures(assessment, {
        marginPct: formatPercent,
        unitProfit: formatMoney,
        monthlyProfit: formatMoney,
        orderCost: formatMoney,
        recoveryQty: formatNumber,
        recoveryDays: formatNumber,
      })}
      {baseline && (
        <Section title={t("feasibility.baseline", { name: baselineName })}>
          {renderFigures(baseline, { marginPct: formatPercent, profitPerProduct: formatMoney })}
        </Section>
      )}
    </Sheet>
  );
}
