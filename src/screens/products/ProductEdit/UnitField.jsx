import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { createTextField } from "../../../domain/formFields";
import { listNicheUnits } from "../../../domain/niches";
import { STANDARD_UNITS } from "../../../domain/units";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import FormSheet from "../../shared/FormSheet";

const CUSTOM_UNIT_OPTION = "";

/** Picks a standard unit, the store's usual ones first, or takes the name of any other. */
export default function UnitField({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { category } = useStoreSettings();
  const [isCustomUnitOpen, setIsCustomUnitOpen] = useState(false);
  const countedUnits = STANDARD_UNITS.filter((unit) => unit !== "kg");
  const units = [...new Set([...listNicheUnits(category), ...countedUnits, value])];
  const options = [
    ...units.map((unit) => ({ value: unit, label: formatUnit(unit) })),
    { value: CUSTOM_UNIT_OPTION, label: t("products.customUnit") },
  ];
  return (
    <>
      <SelectField
        options={options}
        value={value}
        onChange={(unit) =>
          unit === CUSTOM_UNIT_OPTION ? setIsCustomUnitOpen(true) : onChange(unit)
        }
        {...props}
      />
      {isCustomUnitOpen && (
        <CustomUnitSheet onSave={onChange} onClose={() => setIsCustomUnitOpen(false)} />
      )}
    </>
  );
}

function CustomUnitSheet({ onSave, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: object({ unit: createTextField() }),
    defaultValues: { unit: "" },
    onSubmit({ unit }) {
      onSave(unit);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("products.customUnit")}
      submitLabel={t("common.done")}
      onClose={onClose}
    >
      <FormField
        autoFocus
        form={form}
        name="unit"
        label={t("products.unitName")}
        autoCapitalize="none"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
