import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import FormField from "../../../components/molecules/FormField/FormField";
import { getVariantLabel } from "../../../domain/products";
import { getMainQty, sumAllocations } from "../../../domain/stock/intakeLines";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStyles } from "../styles";

/** Splits a line's quantity over a size × colour grid. `form` is from `useIntakeLineForm`. */
export default function VariantGrid({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { splitVariants, editedLine } = form;
  const listValues = (name) => [...new Set(splitVariants.map(({ attrs }) => attrs[name] ?? ""))];
  const colors = listValues("color");
  const splitQty = sumAllocations(editedLine.allocations);
  const mainQty = getMainQty(editedLine);

  function renderCell(size, color) {
    const variant = splitVariants.find(
      ({ attrs }) => (attrs.size ?? "") === size && (attrs.color ?? "") === color,
    );
    return (
      <View key={color} style={styles.gridCell}>
        {variant && (
          <FormField
            selectTextOnFocus
            form={form}
            name={`split.${variant.id}`}
            inputMode="decimal"
            placeholder="0"
            aria-label={getVariantLabel(variant)}
          />
        )}
      </View>
    );
  }

  return (
    <Stack gap="sm">
      <Row>
        <AppText isFlexible variant="strong">
          {t("intakes.split")}
        </AppText>
        <Pill
          tone={splitQty === mainQty ? "success" : "warning"}
          label={t("intakes.splitProgress", {
            splitQty: formatNumber(splitQty),
            qty: formatNumber(mainQty),
          })}
        />
      </Row>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Stack gap="sm">
          <Row>
            <View style={styles.gridLabel} />
            {colors.map((color) => (
              <AppText key={color} variant="label" color="secondary" style={styles.gridCell}>
                {color}
              </AppText>
            ))}
          </Row>
          {listValues("size").map((size) => (
            <Row key={size}>
              <AppText variant="label" color="secondary" style={styles.gridLabel}>
                {size}
              </AppText>
              {colors.map((color) => renderCell(size, color))}
            </Row>
          ))}
        </Stack>
      </ScrollView>
    </Stack>
  );
}
