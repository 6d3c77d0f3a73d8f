import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";

import Stack from "../../components/atoms/Stack/Stack";
import Banner from "../../components/molecules/Banner/Banner";
import { buildBarcodePath } from "../../hardware/printers/barcodeSymbol";
import { getSpanAttributes, getSpanText, layOutLabel } from "../../hardware/printers/labelLayout";
import { useTheme } from "../../theme";
import { useStyles } from "./styles";

const POINTS_PER_DOT = 0.6;

/** Draws `label` as it prints on stock of `size`. */
export default function LabelPreview({ label, size }) {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const styles = useStyles();
  const { width, height, lines, barcode } = layOutLabel(label, size);
  const textProps = { fill: colors.ink, fontFamily: typography.body.fontFamily };
  const spans = lines.flatMap((line) => line.spans);

  return (
    <Stack>
      <View role="img" aria-label={t("labels.preview", { name: label.name })} style={styles.label}>
        <Svg
          width={width * POINTS_PER_DOT}
          height={height * POINTS_PER_DOT}
          viewBox={`0 0 ${width} ${height}`}
        >
          {spans.map((span, index) => (
            <Text key={index} {...textProps} {...getSpanAttributes(span)}>
              {getSpanText(span, size)}
            </Text>
          ))}
          {barcode && <Path d={buildBarcodePath(barcode.symbol, barcode)} fill={colors.ink} />}
        </Svg>
      </View>
      {Boolean(label.barcode) && !barcode && (
        <Banner icon="alert-circle-outline" message={t("labels.unprintableBarcode")} />
      )}
    </Stack>
  );
}
