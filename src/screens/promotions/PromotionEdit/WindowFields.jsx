import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import DateField from "../../../components/molecules/DateField/DateField";
import FormField from "../../../components/molecules/FormField/FormField";
import Section from "../../../components/molecules/Section/Section";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { useToday } from "../../../hooks/useToday";
import { getPresetWindow, hasHoursAcrossDays, WINDOW_PRESETS } from "./promotionWindow";

const PRESETS = Object.keys(WINDOW_PRESETS);

export default function WindowFields({ form }) {
  const { t } = useTranslation();
  const today = useToday();
  const values = form.watch();
  const listPresetEntries = (preset) => Object.entries(getPresetWindow(preset, today));
  const selectedPreset = PRESETS.find((preset) =>
    listPresetEntries(preset).every(([name, value]) => values[name] === value),
  );

  function handlePresetChange(preset) {
    for (const [name, value] of listPresetEntries(preset)) {
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  const renderField = (name, mode) => (
    <FormField
      isFlexible
      form={form}
      name={name}
      component={DateField}
      mode={mode}
      label={t(`promotions.${name}`)}
    />
  );

  return (
    <Section title={t("promotions.when")}>
      <ChipRow
        options={PRESETS.map((value) => ({ value, label: t(`promotions.presets.${value}`) }))}
        value={selectedPreset}
        onChange={handlePresetChange}
      />
      <Card>
        <Row gap="md" align="flex-start">
          {renderField("startDay", "date")}
          {renderField("startTime", "time")}
        </Row>
        <Row gap="md" align="flex-start">
          {renderField("endDay", "date")}
          {renderField("endTime", "time")}
        </Row>
        {hasHoursAcrossDays(values) && (
          <FormField
            form={form}
            name="isDaily"
            component={SwitchRow}
            label={t("promotions.isDaily")}
            hint={t(values.isDaily ? "promotions.dailyWindow" : "promotions.continuousWindow")}
          />
        )}
      </Card>
    </Section>
  );
}
