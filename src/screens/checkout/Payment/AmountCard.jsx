import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStyles } from "./styles";

/** The amount being entered, beside the change or what would remain due. */
export default function AmountCard({ entry, remainingAmount, onSubmit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currencySymbol, formatMoney } = useFormatters();
  const { method, tender } = entry;
  const label = t(method === "cash" ? "payment.received" : "common.amount");
  const hasChange = method === "cash" && tender?.isFinal;
  const outcomeAmount = hasChange ? tender.change : remainingAmount - (tender?.amount ?? 0);

  return (
    <Card gap="none" padding="md">
      <SummaryRow
        variant="caption"
        color="secondary"
        label={label}
        value={t(hasChange ? "receipt.change" : "payment.stillDue")}
      />
      <Row gap="none">
        <AppText variant="figure">{currencySymbol}</AppText>
        <TextInput
          aria-label={label}
          selectTextOnFocus
          showSoftInputOnFocus={false}
          value={entry.text}
          onChangeText={entry.setText}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        <AppText variant="figure" color={tender?.isFinal ? "success" : "warning"} isNumeric>
          {formatMoney(outcomeAmount)}
        </AppText>
      </Row>
      {tender === null && (
        <AppText variant="caption" color="error" role="alert">
          {t(entry.isAboveMax ? "payment.aboveMax" : "payment.invalidAmount", {
            max: formatMoney(entry.maxAmount),
          })}
        </AppText>
      )}
    </Card>
  );
}
