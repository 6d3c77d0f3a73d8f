import { SafeAreaView } from "react-native-safe-area-context";

import { useLayout } from "../../../theme";
import Stack from "../../atoms/Stack/Stack";
import { useStyles } from "./styles";

/** Holds a screen's primary action at the bottom edge. Above the tab bar it needs no inset. */
export default function FooterBar({ isAboveTabBar = false, children }) {
  const { isShort } = useLayout();
  const styles = useStyles();
  return (
    <SafeAreaView edges={isAboveTabBar ? [] : ["bottom"]} style={styles.bar}>
      <Stack gap={isShort ? "xs" : "sm"} style={[styles.content, isShort && styles.shortContent]}>
        {children}
      </Stack>
    </SafeAreaView>
  );
}
