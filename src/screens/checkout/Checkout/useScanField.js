import { useState } from "react";

import { searchProducts } from "../../../domain/productSearch";
import { createScanBuffer } from "../../../hardware/scanner/scanBuffer";
import { useRegister } from "../../../hooks/useRegister";

const BARCODE_PATTERN = /^[^\s\u0080-\uffff]*\d[^\s\u0080-\uffff]*$/;

/** Returns the props of a field that takes both search words and a keyboard scanner's codes. */
export function useScanField({ onScan, onProduct }) {
  const register = useRegister();
  const [buffer] = useState(createScanBuffer);
  const [value, setValue] = useState("");

  function handleSubmit({ nativeEvent }) {
    const text = buffer.consumeText(nativeEvent.text);
    if (text === "") return;
    if (BARCODE_PATTERN.test(text) || register.findByBarcode(text)) {
      setValue("");
      onScan(text);
      return;
    }
    // Search words stay in the field, so they must not count as consumed.
    buffer.observeText("");
    const matches = searchProducts(register.getRecords().products, text);
    if (matches.length === 1) {
      setValue("");
      onProduct(matches[0]);
    }
  }

  return {
    value,
    submitBehavior: "submit",
    // react-native-web does not read `submitBehavior`.
    blurOnSubmit: false,
    onChangeText: (text) => setValue(buffer.observeText(text)),
    onSubmitEditing: handleSubmit,
  };
}
