import { View } from "react-native";

import { selectLayoutStyles } from "./styles";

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
  const layoutStyles = selectLayoutStyles({ gap, padding, align, justify, isFlexible });
  return <View style={[layoutStyles, style]} {...props} />;
}
