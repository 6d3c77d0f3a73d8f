import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import FormField from "../../../components/molecules/FormField/FormField";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import MoneyField from "../../shared/MoneyField";
import { listParamNames, PROMOTION_TYPES } from "../promotionTypes";
import { MONEY_PARAMS } from "./promotionForm";

export default function OfferFields({ form }) {
  const { t } = useTranslation();
  const [type, mode] = form.watch(["type", "mode"]);
  const modes = Object.keys(PROMOTION_TYPES[type].modes);
  const numberNames = listParamNames({ type, mode }).filter((name) => name !== "isRepeatable");
  const getParamProps = (name) => ({
    form,
    name: `params.${name}`,
    label: t(`promotions.params.${name}`),
  });
  const typeOptions = Object.entries(PROMOTION_TYPES).map(([value, { icon, tone }]) => ({
    value,
    icon,
    tone,
    label: t(`promotions.types.${value}.name`),
    subtitle: t(`promotions.types.${value}.example`),
  }));

  function renderNumberField(name) {
    if (MONEY_PARAMS.includes(name))
      return <MoneyField key={name} isFlexible {...getParamProps(name)} />;
    const inputProps =
      name === "discountPct" ? { inputMode: "decimal", suffix: "%" } : { inputMode: "numeric" };
    return (
      <FormField key={name} isFlexible selectTextOnFocus {...inputProps} {...getParamProps(name)} />
    );
  }

  return (
    <Card>
      <FormField
        form={form}
        name="type"
        component={SelectField}
        label={t("promotions.kind")}
        options={typeOptions}
      />
      {modes.length > 1 && (
        <FormField
          form={form}
          name="mode"
          component={ChipRow}
          options={modes.map((value) => ({ value, label: t(`promotions.modes.${value}`) }))}
        />
      )}
      <Row gap="md" align="flex-start">
        {numberNames.map(renderNumberField)}
      </Row>
      {type === "spend_off" && (
        <FormField component={SwitchRow} {...getParamProps("isRepeatable")} />
      )}
    </Card>
  );
}
