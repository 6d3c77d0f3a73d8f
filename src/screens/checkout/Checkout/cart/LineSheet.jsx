import { useTranslation } from "react-i18next";

import Button from "../../../../components/atoms/Button/Button";
import Row from "../../../../components/atoms/Row/Row";
import ChipRow from "../../../../components/molecules/ChipRow/ChipRow";
import FormField from "../../../../components/molecules/FormField/FormField";
import { useFormatters } from "../../../../hooks/useFormatters";
import FormSheet from "../../../shared/FormSheet";
import MoneyField from "../../../shared/MoneyField";
import { useLineForm } from "./useLineForm";

export default function LineSheet({ line, onRemove, onClose }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { form, unitChoices, unitChoice, selectUnit } = useLineForm(line, onClose);
  const unitOptions = unitChoices.map(({ unit, factor }) => ({
    value: factor,
    label: factor > 1 ? t("checkout.packOf", { unit: formatUnit(unit), factor }) : formatUnit(unit),
  }));

  function handleRemove() {
    onClose();
    onRemove(line);
  }

  return (
    <FormSheet form={form} title={line.name} submitLabel={t("common.save")} onClose={onClose}>
      {unitOptions.length > 1 && (
        <ChipRow options={unitOptions} value={unitChoice.factor} onChange={selectUnit} />
      )}
      <Row gap="md" align="flex-start">
        <FormField
          isFlexible
          selectTextOnFocus
          form={form}
          name="qty"
          label={t(unitChoice.weighed ? "common.weight" : "common.quantity")}
          suffix={formatUnit(unitChoice.unit, 2)}
          inputMode={unitChoice.weighed ? "decimal" : "numeric"}
          onSubmitEditing={form.submitForm}
        />
        <MoneyField
          isFlexible
          form={form}
          name="unitPrice"
          label={t("common.price")}
          onSubmitEditing={form.submitForm}
        />
      </Row>
      <Button
        variant="danger"
        isCompact
        icon="trash-outline"
        label={t("checkout.removeLine")}
        onPress={handleRemove}
      />
    </FormSheet>
  );
}
