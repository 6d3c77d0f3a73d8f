import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import FieldFrame from "../../../components/atoms/FieldFrame/FieldFrame";
import Row from "../../../components/atoms/Row/Row";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import DateField from "../../../components/molecules/DateField/DateField";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useCollection } from "../../../hooks/useRegister";
import { describeStaff } from "../../../i18n/staffText";
import { METHOD_ICONS } from "../../shared/paymentMethods";

const STATUSES = ["completed", "partially_refunded", "refunded"];

export default function FilterSheet({ choices, onChange, onClose }) {
  const { t } = useTranslation();
  const staffMembers = [...useCollection("staffMembers").values()];
  const optionsByName = {
    status: STATUSES.map((value) => ({ value, label: t(`sales.statuses.${value}`) })),
    method: Object.keys(METHOD_ICONS).map((value) => ({ value, label: t(`methods.${value}`) })),
    cashierId: staffMembers.map((staff) => ({ value: staff.id, label: describeStaff(t, staff) })),
  };
  const getChoiceProps = (name) => ({
    label: t(`sales.filterLabels.${name}`),
    value: choices[name] ?? "",
    onChange: (value) => onChange({ ...choices, [name]: value }),
  });
  const isReversed = choices.lastDay && choices.lastDay < choices.firstDay;

  const footer = (
    <Row>
      <Button variant="secondary" label={t("sales.resetFilters")} onPress={() => onChange({})} />
      <Button isFlexible label={t("sales.showSales")} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={t("sales.filters")} footer={footer} onClose={onClose}>
      {Object.entries(optionsByName).map(([name, options]) => (
        <FieldFrame key={name} label={t(`sales.filterLabels.${name}`)}>
          <ChipRow
            {...getChoiceProps(name)}
            options={[{ value: "", label: t("common.all") }, ...options]}
          />
        </FieldFrame>
      ))}
      <Row gap="md" align="flex-start">
        <DateField isFlexible {...getChoiceProps("firstDay")} />
        <DateField
          isFlexible
          {...getChoiceProps("lastDay")}
          error={isReversed ? t("validation.endBeforeStart") : undefined}
        />
      </Row>
    </Sheet>
  );
}
