import { useState } from "react";
import { useTranslation } from "react-i18next";

import PickerField from "../../../components/atoms/PickerField/PickerField";
import OptionSheet from "../../../components/molecules/OptionSheet/OptionSheet";
import SupplierFormSheet from "./SupplierFormSheet";
import { useSuppliers } from "./useSuppliers";

const NO_SUPPLIER = "none";
const NEW_SUPPLIER = "new";

/** Picks a supplier's id, or null, and can create a supplier. */
export default function SupplierField({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const suppliers = useSuppliers();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const name = suppliers.find(({ id }) => id === value)?.name;
  const options = [
    ...suppliers.map((supplier) => ({ value: supplier.id, label: supplier.name })),
    { value: NO_SUPPLIER, label: t("suppliers.none") },
    { value: NEW_SUPPLIER, label: t("suppliers.add"), icon: "add" },
  ];

  function handleOption(option) {
    if (option === NEW_SUPPLIER) setSheet("form");
    else onChange(option === NO_SUPPLIER ? null : option);
  }

  return (
    <>
      <PickerField
        aria-label={[t("suppliers.supplier"), name].filter(Boolean).join(", ")}
        text={name}
        placeholder={t("suppliers.choose")}
        onPress={() => setSheet("options")}
        {...props}
      />
      {sheet === "options" && (
        <OptionSheet
          title={t("suppliers.supplier")}
          options={options}
          value={value ?? NO_SUPPLIER}
          onChange={handleOption}
          onClose={closeSheet}
        />
      )}
      {sheet === "form" && <SupplierFormSheet onSave={onChange} onClose={closeSheet} />}
    </>
  );
}
