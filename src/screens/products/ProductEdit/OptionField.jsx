import { useTranslation } from "react-i18next";

import Chip from "../../../components/atoms/Chip/Chip";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import FormField from "../../../components/molecules/FormField/FormField";
import { MAX_NAME_LENGTH } from "../../../domain/limits";

/** The sizes or colours of the product in `form`, and the field that adds more. */
export default function OptionField({ form, attribute, values, onRemove }) {
  const { t } = useTranslation();

  return (
    <Stack gap="xs">
      <FormField
        form={form}
        name={`optionTexts.${attribute}`}
        label={t(`products.options.${attribute}.label`)}
        placeholder={t(`products.options.${attribute}.${values.length > 0 ? "add" : "example"}`)}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        submitBehavior="submit"
        autoCapitalize={attribute === "size" ? "characters" : "words"}
        onSubmitEditing={form.commitTypedOptions}
        onBlur={form.commitTypedOptions}
        trailing={
          <IconButton
            icon="add"
            label={t(`products.options.${attribute}.add`)}
            onPress={form.commitTypedOptions}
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
