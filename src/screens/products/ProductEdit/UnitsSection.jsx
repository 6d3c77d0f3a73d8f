import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import FormField from "../../../components/molecules/FormField/FormField";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import { parseDecimal } from "../../../domain/numberInput";
import { MAX_UNIT_CONVERSIONS } from "../../../domain/productSchema";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import MoneyField from "../../shared/MoneyField";
import BarcodeField from "./BarcodeField";
import UnitField from "./UnitField";

const NEW_UNIT = { secondaryUnit: "box", factor: "", price: "", barcode: "" };

export default function UnitsSection({ form }) {
  const { t } = useTranslation();
  const { scaleLabelLayout } = useStoreSettings();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "units" });
  const weighed = useWatch({ control, name: "weighed" });
  // A scale also prints labels for counted goods, such as a tray of buns.
  const hasScaleCode = weighed || Boolean(scaleLabelLayout || form.getValues("scaleItemCode"));

  return (
    <Section title={t("products.units")}>
      <Card>
        {!weighed && (
          <FormField
            form={form}
            name="mainUnit"
            component={UnitField}
            label={t("products.mainUnit")}
            hint={t("products.mainUnitHint")}
          />
        )}
        {hasScaleCode && (
          <FormField
            form={form}
            name="scaleItemCode"
            label={t("products.scaleItemCode")}
            hint={t("products.scaleItemCodeHint")}
            placeholder={t("common.optional")}
            inputMode="numeric"
          />
        )}
      </Card>
      {fields.map((field, index) => (
        <UnitCard
          key={field.id}
          form={form}
          name={`units.${index}`}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_UNIT_CONVERSIONS && (
        <Card isList>
          <ListRow
            hasChevron
            icon="cube-outline"
            title={t("products.addUnit")}
            subtitle={t("products.addUnitHint")}
            onPress={() => append({ unitId: generateId(), ...NEW_UNIT })}
          />
        </Card>
      )}
    </Section>
  );
}

function UnitCard({ form, name, onRemove }) {
  const { t } = useTranslation();
  const { formatMoneyInput, formatUnit, parseMoneyInput } = useFormatters();
  const [mainUnit, priceText, factorText = ""] = useWatch({
    control: form.control,
    name: ["mainUnit", "price", `${name}.factor`],
  });
  const defaultPrice = parseMoneyInput(priceText) * parseDecimal(factorText, 0);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <FormField
          isFlexible
          form={form}
          name={`${name}.secondaryUnit`}
          component={UnitField}
          label={t("products.secondaryUnit")}
        />
        <FormField
          isFlexible
          form={form}
          name={`${name}.factor`}
          label={t("products.factor")}
          inputMode="numeric"
          suffix={formatUnit(mainUnit, 2)}
        />
      </Row>
      <MoneyField
        form={form}
        name={`${name}.price`}
        label={t("products.unitPrice")}
        placeholder={defaultPrice ? formatMoneyInput(defaultPrice) : t("common.optional")}
      />
      <BarcodeField form={form} name={`${name}.barcode`} label={t("products.unitBarcode")} />
      <Button isCompact variant="danger" label={t("products.removeUnit")} onPress={onRemove} />
    </Card>
  );
}
