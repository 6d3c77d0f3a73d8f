import { useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";
import { object } from "yup";

import Row from "../../../components/atoms/Row/Row";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { isValidGtin } from "../../../domain/barcodes/gtin";
import { createAmountField, createTextField } from "../../../domain/formFields";
import { MAX_BARCODE_LENGTH, MAX_NAME_LENGTH } from "../../../domain/limits";
import { listNicheUnits } from "../../../domain/niches";
import { suggestMainUnit } from "../../../domain/stock/intakeUnits";
import { STANDARD_UNITS } from "../../../domain/units";
import {
  addTypedOptions,
  createVariantDraft,
  hasSizedGoods,
  MAX_VARIANTS,
} from "../../../domain/variantMatrix";
import { findUsualWeightUnit, isWeightUnit, listWeightUnits } from "../../../domain/weights";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import FormSheet from "../../shared/FormSheet";
import MoneyField from "../../shared/MoneyField";

/** Creates the product that `line` delivers, in the `sizes` on its note, and passes it to `onCreate`. */
export default function NewProductSheet({ line, name, sizes, onCreate, onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { formatMoney, formatUnit } = useFormatters();
  const { currencyDecimals, category, country } = useStoreSettings();
  const barcode = findLineBarcode(line);
  const [weightUnit] = useState(() => findUsualWeightUnit(register.getRecords().products));
  const units = [...new Set([...STANDARD_UNITS, ...listWeightUnits(country), weightUnit])];

  // A scanned barcode identifies one variant, so its product starts with no options.
  const hasOptionFields = sizes.length > 0 || (hasSizedGoods(category) && !barcode);
  const form = useAppForm({
    schema: object({
      name: createTextField(),
      price: createAmountField(currencyDecimals, { isPositive: true }),
    }),
    defaultValues: {
      name,
      price: "",
      mainUnit: suggestMainUnit(line, weightUnit) ?? listNicheUnits(category)[0],
      optionTexts: { size: sizes.join(", "), color: "" },
    },
    async onSubmit({ optionTexts, ...values }) {
      const drafts = addTypedOptions([createVariantDraft()], optionTexts);
      if (drafts.length > MAX_VARIANTS) {
        const message = { key: "products.tooManyVariants", limit: MAX_VARIANTS };
        form.setError("optionTexts.size", { message });
        return;
      }
      const barcodes = barcode && drafts.length === 1 ? [barcode] : [];
      const variants = drafts.map(({ id, attrs }) => ({ id, attrs, barcodes }));
      const payload = {
        id: generateId(),
        ...values,
        weighed: isWeightUnit(values.mainUnit),
        variants,
      };
      await enqueueOperation(register, "product.save", payload);
      onCreate(register.getRecords().products.get(payload.id));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t("stock.createProduct")}
      subtitle={barcode && t("checkout.barcode", { barcode })}
      submitLabel={t("common.save")}
      onClose={onClose}
    >
      <FormField autoFocus={!name} form={form} name="name" label={t("common.name")} />
      <Row gap="md" align="flex-start">
        <MoneyField
          isFlexible
          autoFocus={Boolean(name)}
          form={form}
          name="price"
          label={t("intakes.sellingPrice")}
          hint={line.cost ? t("intakes.costHint", { cost: formatMoney(line.cost) }) : undefined}
        />
        <FormField
          isFlexible
          form={form}
          name="mainUnit"
          component={SelectField}
          label={t("intakes.soldBy")}
          options={units.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
        />
      </Row>
      {hasOptionFields &&
        ["size", "color"].map((attribute) => (
          <FormField
            key={attribute}
            form={form}
            name={`optionTexts.${attribute}`}
            label={t(`products.options.${attribute}.label`)}
            placeholder={t(`products.options.${attribute}.example`)}
            maxLength={MAX_NAME_LENGTH}
            autoCorrect={false}
          />
        ))}
    </FormSheet>
  );
}

/** A note's code is the supplier's own unless it is a GTIN; a scanned code is always a barcode. */
function findLineBarcode({ code, noteName }) {
  const isBarcode = code && code.length <= MAX_BARCODE_LENGTH && (!noteName || isValidGtin(code));
  return isBarcode ? code : null;
}
