import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";

import { useTheme } from "../theme";

const DOCUMENT_TITLE = { formatter: () => "Awning" };

export default function ThemedContainer(props) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const { brand, screen, card, text, border, error } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary: brand, background: screen, card, text, border, notification: error },
    };
  }, [colors, isDark]);
  return <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE} {...props} />;
}
