import { useState } from "react";
import { useTranslation } from "react-i18next";

import PickerField from "../../atoms/PickerField/PickerField";
import OptionSheet from "../OptionSheet/OptionSheet";

/** A field that picks its `value` from `options` in an OptionSheet. */
export default function SelectField({ label, options, value, onChange, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t("common.choose")}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
