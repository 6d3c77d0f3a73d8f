import { useTranslation } from "react-i18next";

import IconButton from "../../atoms/IconButton/IconButton";
import TextField from "../../atoms/TextField/TextField";

/** A TextField for searching, with a clear button. `placeholder` is also its accessible name. */
export default function SearchField({ placeholder, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="secondary"
      label={t("common.clearSearch")}
      onPress={() => onChangeText("")}
    />
  );
  return (
    <TextField
      icon="search-outline"
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}
