import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLayout } from "../../../theme";
import { useStyles } from "./styles";

// The character count of both amounts that fits a 360 dp screen in the large type.
const MAX_LARGE_LENGTH = 18;

/** The amount being entered, beside the change or what would remain due. */
export default function AmountCard({ entry, remainingAmount, onSubmit }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const styles = useStyles();
  const { currencySymbol, formatMoney } = useFormatters();
  const { method, tender } = entry;
  const label = t(method === "cash" ? "payment.received" : "common.amount");
  const hasChange = method === "cash" && tender?.isFinal;
  const outcomeAmount = hasChange ? tender.change : remainingAmount - (tender?.amount ?? 0);
  const outcomeText = formatMoney(outcomeAmount);
  const isLong = `${currencySymbol}${entry.text}${outcomeText}`.length > MAX_LARGE_LENGTH;
  const amountProps = {
    variant: isLong ? "heading" : "figure",
    isNumeric: true,
    maxFontSizeMultiplier: 1,
  };

  return (
    <Card gap="none" padding="md" style={isShort && styles.shortCard}>
      <SummaryRow
        variant="caption"
        color="secondary"
        label={label}
        value={t(hasChange ? "receipt.change" : "payment.stillDue")}
      />
      <Row gap="none">
        <AppText {...amountProps}>{currencySymbol}</AppText>
        <TextInput
          aria-label={label}
          selectTextOnFocus
          showSoftInputOnFocus={false}
          value={entry.text}
          onChangeText={entry.setText}
          onSubmitEditing={onSubmit}
          maxFontSizeMultiplier={1}
          style={[styles.input, isLong && styles.longInput]}
        />
        <AppText {...amountProps} color={tender?.isFinal ? "success" : "warning"}>
          {outcomeText}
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
