import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import AppText from "../../components/atoms/AppText/AppText";
import KeyboardSafeView from "../../components/atoms/KeyboardSafeView/KeyboardSafeView";
import Logo from "../../components/atoms/Logo/Logo";
import Stack from "../../components/atoms/Stack/Stack";
import { useIsKeyboardOpen } from "../../hooks/useIsKeyboardOpen";
import { useLayout, useTheme } from "../../theme";
import { useStyles } from "./styles";

// On a phone the sheet covers the lower half, so the gradient completes above it.
const HERO_GRADIENT_END = { x: 1, y: 0.35 };

/** The gradient hero with the logo, above a sheet that holds a form and its `footer`. */
export default function AuthLayout({ title, message, footer, hasHero = true, children }) {
  const { t } = useTranslation();
  const { gradient } = useTheme();
  const { isWide, isShort } = useLayout();
  const styles = useStyles();
  const isKeyboardOpen = useIsKeyboardOpen();

  return (
    <LinearGradient
      {...gradient}
      end={isWide ? gradient.end : HERO_GRADIENT_END}
      style={styles.background}
    >
      <KeyboardSafeView style={isWide && styles.centered}>
        <SafeAreaView edges={["top"]} style={[styles.hero, !isWide && styles.growingHero]}>
          {hasHero && !isKeyboardOpen && (
            <>
              <Logo size={isShort ? 64 : 96} />
              <AppText variant="headline" color="onGradient">
                {t("common.appName")}
              </AppText>
              <AppText variant="strong" color="onGradient" align="center">
                {t("auth.tagline")}
              </AppText>
            </>
          )}
        </SafeAreaView>
        <SafeAreaView edges={["bottom"]} style={[styles.sheet, isWide && styles.wideSheet]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Stack gap="xs">
              <AppText variant="figure" role="heading">
                {title}
              </AppText>
              <AppText color="secondary">{message}</AppText>
            </Stack>
            {children}
          </ScrollView>
          <Stack gap="xs" style={styles.footer}>
            {footer}
          </Stack>
        </SafeAreaView>
      </KeyboardSafeView>
    </LinearGradient>
  );
}
