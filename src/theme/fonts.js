import Ionicons from "@expo/vector-icons/Ionicons";

export const FONT_FAMILY = "Inter";

/** Inter itself is built into the native app by the expo-font plugin in `app.config.js`. */
export function loadFonts() {
  return Ionicons.loadFont();
}
