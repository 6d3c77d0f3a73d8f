import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import TextField from "../../../components/atoms/TextField/TextField";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import Stepper from "../../../components/molecules/Stepper/Stepper";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStyles } from "./styles";

export default function ReturnRow({ row, onChangeText }) {
  const { line, text, qty, refundableQty, isValid } = row;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDecimalInput, formatMoney, formatQuantity, formatUnit } = useFormatters();
  const isSelected = qty !== 0;
  return (
    <Row padding="md">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        isDisabled={refundableQty === 0}
        fadesWhenDisabled={false}
        style={styles.selector}
        onPress={() => onChangeText(isSelected ? "" : formatDecimalInput(refundableQty))}
      >
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          color={isSelected ? "brand" : "secondary"}
        />
        <Stack isFlexible gap="none">
          <AppText variant="strong" numberOfLines={2}>
            {line.name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t("refunds.soldFor", {
              qty: formatQuantity(line.qty, line.unit),
              amount: formatMoney(line.netAmount),
            })}
          </AppText>
          {(!isValid || line.refundedQty > 0) && (
            <AppText variant="caption" color={isValid ? "warning" : "error"}>
              {t(refundableQty > 0 ? "errors.refund_qty_exceeded" : "refunds.fullyRefunded", {
                qty: formatQuantity(refundableQty, line.unit),
              })}
            </AppText>
          )}
        </Stack>
      </Touchable>
      {line.weighed ? (
        <Stack style={styles.weightField}>
          <TextField
            aria-label={t("refunds.returnedWeight", { name: line.name })}
            inputMode="decimal"
            placeholder="0"
            suffix={formatUnit(line.unit)}
            tone={isValid ? undefined : "error"}
            value={text}
            onChangeText={onChangeText}
          />
        </Stack>
      ) : (
        <Stepper
          name={line.name}
          value={qty}
          max={refundableQty}
          onChange={(value) => onChangeText(String(value))}
        />
      )}
    </Row>
  );
}
