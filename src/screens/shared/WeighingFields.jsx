import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ChipRow from "../../components/molecules/ChipRow/ChipRow";
import SwitchRow from "../../components/molecules/SwitchRow/SwitchRow";
import { listNicheUnits } from "../../domain/niches";
import { findUsualWeightUnit, listWeightUnits } from "../../domain/weights";
import { useFormatters } from "../../hooks/useFormatters";
import { useRegister, useStoreSettings } from "../../hooks/useRegister";

/** Edits `weighed` in `form`, and the `mainUnit` that goes with it. */
export default function WeighingFields({ form }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { formatUnit } = useFormatters();
  const { category, country } = useStoreSettings();
  const [weighed, mainUnit] = useWatch({ control: form.control, name: ["weighed", "mainUnit"] });
  const unitOptions = [...new Set([...listWeightUnits(country), mainUnit])].map((unit) => ({
    value: unit,
    label: t("checkout.perUnit", { unit: formatUnit(unit) }),
  }));

  function getDefaultUnit(isWeighed) {
    const { defaultValues } = form.formState;
    if (isWeighed === defaultValues.weighed) return defaultValues.mainUnit;
    return isWeighed
      ? findUsualWeightUnit(register.getRecords().products)
      : listNicheUnits(category)[0];
  }

  function handleWeighedChange(isWeighed) {
    form.changeValue("weighed", isWeighed);
    form.changeValue("mainUnit", getDefaultUnit(isWeighed));
  }

  return (
    <>
      <SwitchRow
        label={t("checkout.soldByWeight")}
        value={weighed}
        onChange={handleWeighedChange}
      />
      {weighed && (
        <ChipRow
          isWrapping
          options={unitOptions}
          value={mainUnit}
          onChange={(unit) => form.changeValue("mainUnit", unit)}
        />
      )}
    </>
  );
}

/** Returns the label of the price field in a `form` that has WeighingFields. */
export function usePriceLabel({ control }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const [weighed, mainUnit] = useWatch({ control, name: ["weighed", "mainUnit"] });
  return weighed ? t("checkout.weighedPrice", { unit: formatUnit(mainUnit) }) : t("common.price");
}
