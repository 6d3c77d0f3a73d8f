import { View } from "react-native";

import { useTheme } from "../../../theme";
import { useStyles } from "./styles";

/**
 * A column.
 * @param {object} props
 * @param {string} [props.gap] A key of the theme's `spacing`, as is `padding`.
 * @param {boolean} [props.isFlexible] Takes the free space of its parent.
 */
export default function Stack({
  gap = "md",
  padding,
  align,
  justify,
  isFlexible,
  style,
  ...props
}) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const layout = { gap: spacing[gap] };
  if (padding) layout.padding = spacing[padding];
  if (align) layout.alignItems = align;
  if (justify) layout.justifyContent = justify;
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}
