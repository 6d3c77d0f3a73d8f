import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Chip from "../../../components/atoms/Chip/Chip";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import DateField from "../../../components/molecules/DateField/DateField";
import FormField from "../../../components/molecules/FormField/FormField";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { DAYS_SCHEMA } from "../../../domain/reports";
import { useAppForm } from "../../../hooks/useAppForm";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStyles } from "./styles";

const MAIN_PRESETS = ["week", "today", "month"];
const OTHER_PRESETS = ["yesterday", "lastMonth", "quarter", "year"];

function listPresetOptions(t, presets) {
  return presets.map((value) => ({ value, label: t(`reports.presets.${value}`) }));
}

/** `range` and `onChange` are the pair that `useReportRange` returns. */
export default function RangeChips({ range, onChange }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = !MAIN_PRESETS.includes(range.preset);
  const dayLabels = new Set(Object.values(range.days).map((day) => formatDay(day)));

  return (
    <View style={styles.rangeChips}>
      <ChipRow
        options={listPresetOptions(t, MAIN_PRESETS)}
        value={range.preset}
        onChange={(preset) => onChange({ preset })}
      >
        <Chip
          label={t("reports.presets.custom")}
          isSelected={isCustom}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isCustom && (
        <AppText variant="label" color="secondary">
          {[...dayLabels].join(" – ")}
        </AppText>
      )}
      {isSheetOpen && (
        <RangeSheet range={range} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

function RangeSheet({ range, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: DAYS_SCHEMA,
    defaultValues: range.days,
    onSubmit: (days) => selectRange({ preset: "custom", ...days }),
  });

  function selectRange(selection) {
    onClose();
    onChange(selection);
  }

  return (
    <Sheet
      title={t("reports.chooseDates")}
      footer={<Button label={t("reports.showDates")} onPress={form.submitForm} />}
      onClose={onClose}
    >
      <ChipRow
        options={listPresetOptions(t, OTHER_PRESETS)}
        value={range.preset}
        onChange={(preset) => selectRange({ preset })}
      />
      <FormField form={form} name="firstDay" component={DateField} label={t("reports.firstDay")} />
      <FormField form={form} name="lastDay" component={DateField} label={t("reports.lastDay")} />
    </Sheet>
  );
}
