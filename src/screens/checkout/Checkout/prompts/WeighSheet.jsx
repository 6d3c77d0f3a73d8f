import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import Chip from "../../../../components/atoms/Chip/Chip";
import FormField from "../../../../components/molecules/FormField/FormField";
import { createCart, createProductLine } from "../../../../domain/cart";
import { AppError } from "../../../../domain/errors";
import { createQuantityField } from "../../../../domain/formFields";
import { parseDecimal } from "../../../../domain/numberInput";
import { getVariantName } from "../../../../domain/products";
import { QTY_PLACES, subtractQuantities } from "../../../../domain/quantities";
import { convertKilograms, isWeightUnit } from "../../../../domain/weights";
import { useServices } from "../../../../hooks/useApp";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useCartTotals } from "../../../../hooks/useCartTotals";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useDevice, useScaleReading } from "../../../../hooks/useHardware";
import ScaleDisplay from "../../../hardware/ScaleDisplay";
import FormSheet from "../../../shared/FormSheet";

/** Takes the weight from the scale, less the tare, unless one is typed. */
export default function WeighSheet({ selection, onAnswer, onClose }) {
  const { product, variant, price } = selection;
  const { mainUnit } = product;
  const { t } = useTranslation();
  const { scale } = useServices();
  const { formatMoney, formatUnit } = useFormatters();
  const hasScale = useDevice("scale") !== null && isWeightUnit(mainUnit);
  const reading = useScaleReading();
  const [tareKg, setTareKg] = useState(0);
  const form = useAppForm({
    schema: object({ qty: createQuantityField({ weighed: true, isRequired: !hasScale }) }),
    defaultValues: { qty: "" },
    onSubmit: ({ qty }) => onAnswer({ qty: qty ?? readNetWeight(scale, tareKg, mainUnit) }),
  });

  const unit = formatUnit(mainUnit);
  const typedText = form.watch("qty").trim();
  const netKg = hasScale && reading.kg !== null ? subtractQuantities(reading.kg, tareKg) : null;
  const scaleQty = netKg && convertKilograms(netKg, mainUnit);
  const qty = (typedText ? parseDecimal(typedText, QTY_PLACES) : scaleQty) ?? 0;
  const amount = useLineAmount(selection, Math.max(qty, 0));

  return (
    <FormSheet
      form={form}
      title={getVariantName(product, variant)}
      subtitle={t("checkout.pricePerUnit", { price: formatMoney(price), unit })}
      submitLabel={t("checkout.addToCart")}
      submitValue={formatMoney(amount)}
      onClose={onClose}
    >
      {hasScale && (
        <ScaleDisplay reading={{ ...reading, kg: netKg }} unit={mainUnit}>
          <TareChip reading={reading} tareKg={tareKg} unit={mainUnit} onChange={setTareKg} />
        </ScaleDisplay>
      )}
      <FormField
        autoFocus={!hasScale}
        form={form}
        name="qty"
        label={t("common.weight")}
        placeholder={hasScale ? t("weighing.typeInstead") : undefined}
        hint={hasScale && typedText ? t("weighing.typedHint") : undefined}
        suffix={unit}
        inputMode="decimal"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

/** Returns the amount that the cart will show for `qty` of `selection`, after a timed discount. */
function useLineAmount(selection, qty) {
  const line = { ...createProductLine({ ...selection, qty }), unitPrice: selection.price };
  const [{ amount, lineDiscount }] = useCartTotals({ ...createCart(), lines: [line] }).lines;
  return amount - lineDiscount;
}

function TareChip({ reading, tareKg, unit, onChange }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  if (tareKg > 0) {
    const weight = formatQuantity(convertKilograms(tareKg, unit), unit);
    const label = t("weighing.clearTare", { weight });
    return <Chip icon="close" label={label} onPress={() => onChange(0)} />;
  }
  return (
    <Chip
      icon="basket-outline"
      label={t("weighing.tare")}
      isDisabled={reading.status !== "stable" || reading.kg <= 0}
      onPress={() => onChange(reading.kg)}
    />
  );
}

function readNetWeight(scale, tareKg, unit) {
  const qty = convertKilograms(subtractQuantities(scale.read(), tareKg), unit);
  if (qty <= 0) throw new AppError("no_stable_weight", `net qty=${qty} is not positive`);
  return qty;
}
