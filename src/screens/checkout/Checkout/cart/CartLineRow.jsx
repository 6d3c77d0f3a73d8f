import { memo } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../../components/atoms/AppText/AppText";
import Icon from "../../../../components/atoms/Icon/Icon";
import Pill from "../../../../components/atoms/Pill/Pill";
import Row from "../../../../components/atoms/Row/Row";
import Stack from "../../../../components/atoms/Stack/Stack";
import Touchable from "../../../../components/atoms/Touchable/Touchable";
import Stepper from "../../../../components/molecules/Stepper/Stepper";
import SwipeToRemove from "../../../../components/molecules/SwipeToRemove/SwipeToRemove";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useRecord } from "../../../../hooks/useRegister";
import { describeOffer } from "../../../../i18n/promotionText";
import LowStockPill from "./LowStockPill";
import { useStyles } from "./styles";

function CartLineRow({
  line,
  amount,
  lineDiscount,
  promoId,
  hintPromoId,
  missingQty,
  isLatest,
  onEdit,
  onUpdate,
  onRemove,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const { formatMoney, formatQuantity, formatUnit } = formatters;
  const promotion = useRecord("promotions", promoId);
  const hintPromotion = useRecord("promotions", hintPromoId);
  const handleEdit = () => onEdit(line.id);
  const handleQty = (qty) => (qty === 0 ? onRemove(line) : onUpdate(line.id, { qty }));
  const priceValues = {
    price: formatMoney(line.unitPrice),
    unit: formatUnit(line.unit),
    factor: line.factor,
  };

  return (
    <SwipeToRemove onRemove={() => onRemove(line)}>
      <Stack gap="xs" style={[styles.line, isLatest && styles.latestLine]}>
        <Row isWrapping justify="flex-end">
          <Touchable style={styles.lineDetails} onPress={handleEdit}>
            <AppText variant="strong" numberOfLines={2}>
              {line.name}
            </AppText>
            <AppText variant="caption" color={line.isPriceOverridden ? "warning" : "secondary"}>
              {t(getPriceTextKey(line), priceValues)}
            </AppText>
            {promotion && (
              <Pill
                tone="success"
                icon="pricetag"
                label={describeOffer(t, formatters, promotion)}
              />
            )}
            <LowStockPill line={line} />
          </Touchable>
          {line.weighed ? (
            <Touchable style={styles.weight} onPress={handleEdit}>
              <Icon name="scale-outline" size={18} color="brand" />
              <AppText variant="strong" isNumeric>
                {formatQuantity(line.qty, line.unit)}
              </AppText>
            </Touchable>
          ) : (
            <Stepper name={line.name} value={line.qty} onChange={handleQty} />
          )}
          <Stack gap="none" align="flex-end" style={styles.lineAmounts}>
            <AppText variant="strong" isNumeric>
              {formatMoney(amount - lineDiscount)}
            </AppText>
            {lineDiscount > 0 && (
              <AppText variant="caption" color="secondary" isNumeric style={styles.struck}>
                {formatMoney(amount)}
              </AppText>
            )}
          </Stack>
        </Row>
        {hintPromotion && (
          <AppText variant="label" color="brand">
            {describeHint(t, formatters, hintPromotion, missingQty)}
          </AppText>
        )}
      </Stack>
    </SwipeToRemove>
  );
}

function getPriceTextKey(line) {
  if (line.factor > 1) return "checkout.pricePerPack";
  return line.weighed ? "checkout.pricePerUnit" : "checkout.priceEach";
}

function describeHint(t, formatters, promotion, qty) {
  return promotion.type === "buy_x_get_y"
    ? t("checkout.freeHint", { qty, count: promotion.params.freeQty })
    : t("checkout.offerHint", { qty, offer: describeOffer(t, formatters, promotion) });
}

export default memo(CartLineRow);
