import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import AppText from "../../../components/atoms/AppText/AppText";
import Row from "../../../components/atoms/Row/Row";
import { useTheme } from "../../../theme";
import { useStyles } from "./styles";

const CHART_HEIGHT = 92;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_COUNT = 7;
const GAP_RATIO = 0.2;

/** Draws `points`, each `{label, value}`, across its parent. A negative value is a red stub. */
export default function ColumnChart({ label, points, highlightedIndex, onSelect }) {
  const { colors, radius } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const slotWidth = width / (points.length - GAP_RATIO);
  const barWidth = slotWidth * (1 - GAP_RATIO);
  const labelStep = Math.ceil(points.length / MAX_LABEL_COUNT);
  const maxValue = Math.max(1, ...points.map((point) => point.value));

  function buildBar({ value }, index) {
    const color = index === highlightedIndex && value > 0 ? colors.brand : colors.brandMuted;
    return {
      value: Math.max(value, (maxValue * MIN_BAR_HEIGHT) / CHART_HEIGHT),
      frontColor: value < 0 ? colors.error : color,
    };
  }

  function renderLabel(point, index) {
    const labelWidth = labelStep === 1 ? barWidth : slotWidth * (labelStep - GAP_RATIO);
    const isShown = index % labelStep === 0 && index + labelStep <= points.length;
    return (
      isShown && (
        <AppText
          key={index}
          variant="caption"
          color="secondary"
          align={labelStep === 1 ? "center" : "left"}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={{ width: labelWidth }}
        >
          {point.label}
        </AppText>
      )
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <BarChart
        data={points.map(buildBar)}
        width={width}
        height={CHART_HEIGHT}
        maxValue={maxValue}
        barWidth={barWidth}
        barBorderRadius={Math.min(radius.control / 2, barWidth / 3)}
        spacing={slotWidth - barWidth}
        initialSpacing={0}
        endSpacing={0}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        xAxisLabelsHeight={0}
        hideAxesAndRules
        disableScroll
        onPress={(_bar, index) => onSelect(index)}
      />
      <Row style={{ gap: slotWidth - barWidth }}>{points.map(renderLabel)}</Row>
    </View>
  );
}
