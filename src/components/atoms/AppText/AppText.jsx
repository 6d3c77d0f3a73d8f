import { Text } from "react-native";

import { useStyles } from "./styles";

/**
 * @param {object} props
 * @param {string} [props.variant] A key of the theme's `typography`.
 * @param {string} [props.color] A key of the theme's `colors`.
 * @param {boolean} [props.isNumeric] Uses tabular figures.
 * @param {boolean} [props.isFlexible] Takes the free space of its row.
 */
export default function AppText({
  variant = "body",
  color = "text",
  align,
  isNumeric = false,
  isFlexible = false,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[
        styles[variant],
        styles[color],
        styles[align],
        isNumeric ? styles.numeric : styles.shrinkable,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}
