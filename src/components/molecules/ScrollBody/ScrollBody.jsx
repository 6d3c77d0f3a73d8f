import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../../theme";
import { useStyles } from "./styles";

/** A screen's padded, scrolling content at a readable width. */
export default function ScrollBody({ contentStyle, ...props }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...props}
    />
  );
}
