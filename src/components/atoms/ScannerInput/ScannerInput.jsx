import { useEffect, useRef, useState } from "react";
import { TextInput } from "react-native";

import { createScanBuffer } from "../../../hardware/scanner/scanBuffer";
import { useStyles } from "./styles";

const REFOCUS_INTERVAL_MS = 300;

/** Receives a keyboard scanner through an invisible input that is focused while no other input is. */
export default function ScannerInput({ onScan }) {
  const styles = useStyles();
  const inputRef = useRef(null);
  const [buffer] = useState(createScanBuffer);

  useEffect(() => {
    function acquireFocus() {
      if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
    }
    acquireFocus();
    const timer = setInterval(acquireFocus, REFOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function handleSubmit({ nativeEvent }) {
    const code = buffer.consumeText(nativeEvent.text);
    inputRef.current.clear();
    if (code) onScan(code);
  }

  return (
    <TextInput
      ref={inputRef}
      testID="scanner-input"
      aria-hidden
      caretHidden
      autoCapitalize="none"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={buffer.observeText}
      onSubmitEditing={handleSubmit}
      style={styles.input}
    />
  );
}
