import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { Asset } from "expo-asset";

export const FONT_FAMILY = "Inter, system-ui, sans-serif";

const FONTS_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

export function loadFonts() {
  const fontFaces = Object.entries(FONTS_BY_WEIGHT).map(
    ([weight, font]) => new FontFace("Inter", `url("${Asset.fromModule(font).uri}")`, { weight }),
  );
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  // A font that fails to download must not keep a register from selling.
  return Promise.allSettled([Ionicons.loadFont(), ...fontFaces.map((fontFace) => fontFace.load())]);
}
