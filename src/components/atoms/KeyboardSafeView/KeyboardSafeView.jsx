import { KeyboardAvoidingView } from "react-native";

import { useStyles } from "./styles";

/** Shrinks above the keyboard. Android needs the padding too, because the app is edge-to-edge. */
export default function KeyboardSafeView({ style, children }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}
