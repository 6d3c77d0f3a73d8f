import { View } from "react-native";

import AppText from "../../atoms/AppText/AppText";
import Icon from "../../atoms/Icon/Icon";
import IconTile from "../../atoms/IconTile/IconTile";
import Stack from "../../atoms/Stack/Stack";
import Touchable from "../../atoms/Touchable/Touchable";
import { useStyles } from "./styles";

/**
 * @param {object} props
 * @param {string} [props.icon] Shown on a tile in `tone`, unless `leading` replaces it.
 * @param {string} [props.value] An amount at the trailing edge, above the `badge` element.
 * @param {import("react").ReactNode} [props.trailing] A control after everything else.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  valueColor,
  badge,
  trailing,
  hasChevron = false,
  isHighlighted = false,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  // The subtitle of a disabled row gives the reason, so the row turns grey instead of fading.
  const isMuted = Boolean(props.isDisabled);
  const touchableProps = props.onPress && { fadesWhenDisabled: false };
  return (
    <Container
      style={[styles.row, isHighlighted && styles.highlighted]}
      {...touchableProps}
      {...props}
    >
      {leading ?? (icon && <IconTile icon={icon} tone={isMuted ? "secondary" : tone} />)}
      <Stack isFlexible gap="none">
        <AppText variant="strong" color={isMuted ? "secondary" : "text"} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondary" numberOfLines={4}>
            {subtitle}
          </AppText>
        )}
      </Stack>
      {Boolean(value || badge) && (
        <Stack gap="xxs" align="flex-end" style={styles.figures}>
          {Boolean(value) && (
            <AppText variant="strong" color={valueColor} isNumeric>
              {value}
            </AppText>
          )}
          {badge}
        </Stack>
      )}
      {trailing}
      {hasChevron && !isMuted && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Container>
  );
}
