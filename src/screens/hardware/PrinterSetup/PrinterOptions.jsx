import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import { LABEL_SIZES } from "../../../hardware/printers/labelLayout";

// 80 mm paper holds 48 columns at 203 dpi and 42 at 180 dpi.
const PAPERS = [
  { widthMm: 58, columnCount: 32 },
  { widthMm: 80, columnCount: 48 },
  { widthMm: 80, columnCount: 42 },
];
const LANGUAGE_OPTIONS = [
  { value: "tspl", label: "TSPL" },
  { value: "escPos", label: "ESC/POS" },
];

export function ReceiptOptions({ device, onChange }) {
  const { t } = useTranslation();
  const options = PAPERS.map((paper) => ({
    value: paper.columnCount,
    label: t("printing.paperOption", paper),
  }));
  return (
    <Card>
      <SelectField
        label={t("printing.paperWidth")}
        options={options}
        value={device.columnCount}
        onChange={(columnCount) => onChange({ columnCount })}
      />
    </Card>
  );
}

export function LabelOptions({ device, onChange }) {
  const { t } = useTranslation();
  const sizeOptions = Object.entries(LABEL_SIZES).map(([value, size]) => ({
    value,
    label: t("labels.sizeOption", size),
  }));
  return (
    <Card>
      <SelectField
        label={t("labels.size")}
        options={sizeOptions}
        value={device.sizeName}
        onChange={(sizeName) => onChange({ sizeName })}
      />
      <SelectField
        label={t("printing.language")}
        hint={t("printing.languageHint")}
        options={LANGUAGE_OPTIONS}
        value={device.language}
        onChange={(language) => onChange({ language })}
      />
      {device.language === "tspl" && (
        <SwitchRow
          label={t("labels.rotate")}
          value={device.isRotated}
          onChange={(isRotated) => onChange({ isRotated })}
        />
      )}
    </Card>
  );
}
