import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";

import { useTheme } from "../../../theme";

/** A decorative Ionicons glyph. `color` is a key of the theme's `colors`. */
function Icon({ name, size = 22, color = "text" }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export default memo(Icon);
