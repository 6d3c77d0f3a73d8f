import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { calculateChangePct, countDays } from "../../../domain/reports";
import { useFormatters } from "../../../hooks/useFormatters";

/** A report's main `amount`, with its change on `previousAmount` when there is one to show. */
export default function HeadlineCard({
  label,
  detail,
  amount,
  previousAmount,
  range,
  isNeutral = false,
  children,
}) {
  const { formatMoney } = useFormatters();
  const changePct = calculateChangePct(amount, previousAmount);
  return (
    <Card gap="sm">
      <Stack gap="none">
        <SummaryRow variant="caption" label={label} value={detail} />
        <Row isWrapping justify="space-between" gap="xs">
          <AppText variant="headline" color={amount < 0 ? "error" : "text"} isNumeric>
            {formatMoney(amount)}
          </AppText>
          {changePct !== null && (
            <View>
              <ChangePill changePct={changePct} range={range} isNeutral={isNeutral} />
            </View>
          )}
        </Row>
      </Stack>
      {children}
    </Card>
  );
}

function ChangePill({ changePct, range, isNeutral }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const label = t([`reports.change.${range.preset}`, "reports.change.days"], {
    percent: formatPercent(changePct).replace("-", "−"),
    count: countDays(range.days),
  });
  const [icon, tone] = changePct < 0 ? ["trending-down", "error"] : ["trending-up", "success"];
  return <Pill label={label} icon={icon} tone={isNeutral ? "secondary" : tone} />;
}
