import { ActivityIndicator } from "react-native";

import AppText from "../../components/atoms/AppText/AppText";
import Icon from "../../components/atoms/Icon/Icon";
import Touchable from "../../components/atoms/Touchable/Touchable";
import { useTheme } from "../../theme";
import { useStyles } from "./styles";

/** A button with its icon above its label, so that three fit a small phone's row. */
export default function ActionTile({ icon, label, isBusy, color = "brand", ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-busy={isBusy} style={styles.actionTile} {...props}>
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}
