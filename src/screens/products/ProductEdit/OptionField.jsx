import { useState } from "react";
import { useTranslation } from "react-i18next";

import Chip from "../../../components/atoms/Chip/Chip";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import TextField from "../../../components/atoms/TextField/TextField";
import { MAX_NAME_LENGTH } from "../../../domain/limits";

const VALUE_SEPARATOR = /[,，、]/;

/** The sizes or colours of a product. `onAdd` receives the list of values that were typed. */
export default function OptionField({ attribute, values, onAdd, onRemove }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");

  function handleAdd() {
    const newValues = text
      .split(VALUE_SEPARATOR)
      .map((value) => value.trim())
      .filter(Boolean);
    if (newValues.length > 0) onAdd(newValues);
    setText("");
  }

  return (
    <Stack gap="xs">
      <TextField
        label={t(`products.options.${attribute}.label`)}
        placeholder={t(`products.options.${attribute}.${values.length > 0 ? "add" : "example"}`)}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleAdd}
        onBlur={handleAdd}
        trailing={
          <IconButton
            icon="add"
            label={t(`products.options.${attribute}.add`)}
            onPress={handleAdd}
          />
        }
      />
      <Row isWrapping gap="xs">
        {values.map((value) => (
          <Chip
            key={value}
            icon="close"
            label={value}
            aria-label={t("products.removeItem", { name: value })}
            onPress={() => onRemove(value)}
          />
        ))}
      </Row>
    </Stack>
  );
}
