import { ActivityIndicator } from "react-native";

import { useBackgroundStyles, useTheme } from "../../../theme";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import { useStyles, VARIANT_COLORS } from "./styles";

/**
 * @param {object} props
 * @param {"primary" | "secondary" | "plain" | "danger" | "dangerSolid"} [props.variant]
 * @param {string} [props.value] An amount shown at the trailing edge.
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 * @param {boolean} [props.isFlexible] Takes the free space of its row.
 */
export default function Button({
  label,
  value,
  icon,
  variant = "primary",
  isCompact = false,
  isFlexible = false,
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const backgrounds = useBackgroundStyles();
  const styles = useStyles();
  const { background, foreground } = VARIANT_COLORS[variant];
  const textProps = { variant: isCompact ? "strong" : "heading", color: foreground };
  return (
    <Touchable
      aria-label={value && `${label} ${value}`}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        value && styles.withValue,
        backgrounds[background],
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText {...textProps} align="center" numberOfLines={2}>
        {label}
      </AppText>
      {value && (
        <AppText {...textProps} isNumeric>
          {value}
        </AppText>
      )}
    </Touchable>
  );
}
