import { useEffect, useImperativeHandle, useState } from "react";
import { useTranslation } from "react-i18next";

import SearchField from "../../../components/molecules/SearchField/SearchField";
import { searchProducts } from "../../../domain/productSearch";
import { normalizeSearchText } from "../../../domain/textSearch";
import { createScanBuffer } from "../../../hardware/scanner/scanBuffer";
import { useRegister } from "../../../hooks/useRegister";

// ASCII without spaces, with at least one digit.
const BARCODE_PATTERN = /^[^\s\u0080-\uffff]*\d[^\s\u0080-\uffff]*$/;
// Longer than the gap between a scanner's keys, so that a scan runs no search.
const SEARCH_DELAY_MS = 60;

/** Takes both search words and a keyboard scanner's codes. `ref` receives `{clearText}`. */
export default function ScanField({ ref, onScan, onSearch, onProduct }) {
  const { t } = useTranslation();
  const register = useRegister();
  const [buffer] = useState(createScanBuffer);
  const [value, setValue] = useState("");
  useImperativeHandle(ref, () => ({ clearText: () => setValue(buffer.observeText("")) }), [buffer]);

  useEffect(() => {
    const timer = setTimeout(() => onSearch(value.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, onSearch]);

  function handleSubmit({ nativeEvent }) {
    const text = buffer.consumeText(nativeEvent.text);
    if (text === "") return;
    if (isBarcode(register, text)) {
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

  return (
    <SearchField
      isFlexible
      placeholder={t("checkout.scanOrSearch")}
      value={value}
      submitBehavior="submit"
      // react-native-web does not read `submitBehavior`.
      blurOnSubmit={false}
      onChangeText={(text) => setValue(buffer.observeText(text))}
      onSubmitEditing={handleSubmit}
    />
  );
}

/** A word of a product's name, such as "7up", is not a barcode although it has a digit. */
function isBarcode(register, text) {
  if (/^\d+$/.test(text) || register.findByBarcode(text)) return true;
  if (!BARCODE_PATTERN.test(text)) return false;
  const word = normalizeSearchText(text);
  const hasWord = ({ name }) => normalizeSearchText(name).split(" ").includes(word);
  return !searchProducts(register.getRecords().products, text).some(hasWord);
}
