import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useLayoutEffect, useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import Stack from "../components/atoms/Stack/Stack";
import { usePreferences } from "../hooks/useApp";
import { i18n, resolveLanguage } from "../i18n";
import { ThemeContext, themes } from "../theme";

// react-native-web's useColorScheme subscribes again on every render, and can miss a change.
function subscribeToAppearance(onChange) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** Applies the device's language and appearance preferences. */
export default function PreferenceProvider({ children }) {
  const language = resolveLanguage(usePreferences((preferences) => preferences.language));
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme);
  const theme = themes[appearance] ?? themes[systemScheme] ?? themes.light;

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.screen);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <Stack isFlexible gap="none" style={{ backgroundColor: theme.colors.screen }}>
        {children}
      </Stack>
    </ThemeContext>
  );
}
