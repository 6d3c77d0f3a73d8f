import { useTranslation } from "react-i18next";
import { useStore as useZustandStore } from "zustand";

import AppText from "../../../components/atoms/AppText/AppText";
import Row from "../../../components/atoms/Row/Row";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import Stepper from "../../../components/molecules/Stepper/Stepper";
import { getUnitPrice, getVariantName } from "../../../domain/products";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { MAX_LABELS } from "../../../state/labels";
import { useStyles } from "../styles";

export default function LabelRow({ item, onPress, onCopiesChange }) {
  const { id, product, variant, copies } = item;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const name = getVariantName(product, variant);
  const price = getUnitPrice(product, variant);
  const labelPrice = useZustandStore(useRegister().labelPrices, (prices) => prices[id] ?? price);
  const details = [
    formatMoney(price),
    labelPrice !== price && t("labels.previousPrice", { price: formatMoney(labelPrice) }),
    variant.barcodes.length === 0 && t("labels.noBarcode"),
  ];

  return (
    <Row style={styles.labelRow}>
      <Touchable style={styles.labelName} onPress={onPress}>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {details.filter(Boolean).join(" · ")}
        </AppText>
      </Touchable>
      <Stepper name={name} value={copies} max={MAX_LABELS} onChange={onCopiesChange} />
    </Row>
  );
}
