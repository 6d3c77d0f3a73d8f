import { View } from "react-native";

import { useTheme } from "../../../theme";
import { useStyles } from "./styles";

/** `progress` is clamped to the range 0 to 1. `label` is the accessible name. */
export default function ProgressBar({ progress, label, tone = "brand" }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}
