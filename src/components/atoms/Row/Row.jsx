import { View } from "react-native";

import { selectLayoutStyles } from "../Stack/styles";
import { useStyles } from "./styles";

/** A horizontal Stack, centred on its cross axis. */
export default function Row({
  gap = "sm",
  padding,
  align = "center",
  justify,
  isFlexible,
  isWrapping = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const layoutStyles = selectLayoutStyles({ gap, padding, align, justify, isFlexible });
  return (
    <View style={[layoutStyles, styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}
