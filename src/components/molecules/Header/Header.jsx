import { LinearGradient } from "expo-linear-gradient";
import { SafeAreaView } from "react-native-safe-area-context";

import { useLayout, useTheme } from "../../../theme";
import AppText from "../../atoms/AppText/AppText";
import IconButton from "../../atoms/IconButton/IconButton";
import Stack from "../../atoms/Stack/Stack";
import { useStyles } from "./styles";

/** `navigationAction` is `{icon, label, onPress}`; `children` sit at the trailing edge. */
export default function Header({ title, subtitle, navigationAction, children }) {
  const { gradient } = useTheme();
  const { isShort } = useLayout();
  const styles = useStyles();
  return (
    <LinearGradient {...gradient}>
      <SafeAreaView
        edges={["top", "left", "right"]}
        style={[styles.bar, isShort && styles.shortBar]}
      >
        <IconButton {...navigationAction} color="onGradient" size={26} />
        <Stack isFlexible gap="none">
          <AppText
            variant="title"
            color="onGradient"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="onGradient" numberOfLines={1}>
            {subtitle}
          </AppText>
        </Stack>
        {children}
      </SafeAreaView>
    </LinearGradient>
  );
}
