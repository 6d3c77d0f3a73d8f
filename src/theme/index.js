import { createContext, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { memoizeByRecord } from "../domain/memoize";
import { FONT_FAMILY } from "./fonts";
import { darkPalette, fixedPalette, lightPalette } from "./palettes";

const WIDE_LAYOUT_MIN_WIDTH = 768;
const SHORT_LAYOUT_MAX_HEIGHT = 720;

/** Colour names that also have a `<name>Tint`. */
export const TONES = ["brand", "success", "warning", "error", "info"];

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

function defineText(fontSize, lineHeight, fontWeight) {
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight };
}

function createTheme(palette, isDark) {
  return {
    isDark,
    colors: { ...palette, ...fixedPalette },
    gradient: {
      colors: ["#4A58DB", "#5668E8", "#7FC4F2"],
      locations: [0, 0.55, 1],
      start: { x: 0, y: 0.2 },
      end: { x: 1, y: 0.8 },
    },
    spacing: SPACING,
    radius: { control: 12, card: 16, sheet: 24, pill: 999 },
    sizes: { touchTarget: 48, button: 54, readableWidth: 640, dialogWidth: 460, paneWidth: 420 },
    shadows: {
      card: { boxShadow: `0 2px 8px ${palette.shadow}` },
      raised: { boxShadow: `0 8px 24px ${palette.raisedShadow}` },
    },
    typography: {
      micro: defineText(12, 16, "600"),
      caption: defineText(13, 18, "400"),
      label: defineText(13, 18, "500"),
      body: defineText(15, 21, "400"),
      strong: defineText(15, 21, "600"),
      heading: defineText(17, 23, "600"),
      title: defineText(19, 25, "700"),
      figure: defineText(24, 30, "600"),
      headline: defineText(30, 38, "700"),
      display: defineText(44, 54, "700"),
    },
    motionDurationMs: 200,
  };
}

export const themes = {
  light: createTheme(lightPalette, false),
  dark: createTheme(darkPalette, true),
};

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= WIDE_LAYOUT_MIN_WIDTH, isShort: height <= SHORT_LAYOUT_MAX_HEIGHT };
}

/** Returns a hook that gives the style sheet of `buildStyles(theme)` for the current theme. */
export function createStyles(buildStyles) {
  const getStyles = memoizeByRecord((theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}

/** Returns one style per entry of `valuesByName`, which sets `property` to that value. */
export function buildStyleVariants(property, valuesByName) {
  return Object.fromEntries(
    Object.entries(valuesByName).map(([name, value]) => [name, { [property]: value }]),
  );
}

/** Returns a `backgroundColor` style for each key of the theme's `colors`. */
export const useBackgroundStyles = createStyles(({ colors }) =>
  buildStyleVariants("backgroundColor", colors),
);
