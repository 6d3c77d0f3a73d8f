import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import TextField from "../../../components/atoms/TextField/TextField";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import { parseScaleLabel, SCALE_LABEL_LAYOUTS } from "../../../domain/barcodes/scaleLabels";
import { useAction } from "../../../hooks/useAction";
import { useNotices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import ScanButton from "../../shared/ScanButton";
import ScanListener from "../../shared/ScanListener";
import Screen from "../../shared/Screen";

const MIN_LABEL_LENGTH = 13;

/** A label's digits do not reveal their layout, so each layout shows how it reads a sample. */
export default function ScaleLabelSettingsScreen() {
  const { t } = useTranslation();
  const register = useRegister();
  const { showToast } = useNotices();
  const { formatMoney, formatQuantity } = useFormatters();
  const { scaleLabelLayout } = useStoreSettings();
  const [sample, setSample] = useState("");
  const readSample = (layout) => parseScaleLabel(sample.trim(), layout);
  const isUnreadable = sample.length >= MIN_LABEL_LENGTH && !SCALE_LABEL_LAYOUTS.some(readSample);

  const [saveLayout] = useAction(async (layout) => {
    await enqueueOperation(register, "store.update", { scaleLabelLayout: layout });
    showToast(t("common.saved"));
  });

  function describeLayout(layout) {
    const label = readSample(layout);
    const lengths = { length: layout.length, codeLength: layout.match(/W/g).length };
    const readings = label && [
      t("products.scaleLabels.item", label),
      label.weight !== null && formatQuantity(label.weight, "kg"),
      label.amount !== null && formatMoney(label.amount),
    ];
    return {
      title: t(`products.scaleLabels.contents.${[...new Set(layout.match(/[NE]/g))].join("")}`),
      subtitle: readings?.filter(Boolean).join(" · ") ?? t("products.scaleLabels.lengths", lengths),
    };
  }

  function renderOption(layout, text) {
    const isSelected = layout === scaleLabelLayout;
    return (
      <ListRow
        key={layout}
        role="radio"
        aria-checked={isSelected}
        leading={
          <Icon
            name={isSelected ? "radio-button-on" : "radio-button-off"}
            color={isSelected ? "brand" : "secondary"}
          />
        }
        onPress={() => saveLayout(layout)}
        {...text}
      />
    );
  }

  return (
    <Screen>
      <ScanListener onScan={setSample} />
      <ScrollBody>
        <Card>
          <AppText color="secondary">{t("products.scaleLabels.introduction")}</AppText>
          <TextField
            label={t("products.scaleLabels.sample")}
            placeholder={t("products.barcodePlaceholder")}
            error={isUnreadable ? t("products.scaleLabels.unreadable") : undefined}
            inputMode="numeric"
            value={sample}
            onChangeText={setSample}
            trailing={<ScanButton variant="plain" onScan={setSample} />}
          />
        </Card>
        <Section title={t("products.scaleLabels.layout")}>
          <Card isList role="radiogroup">
            {renderOption(null, { title: t("products.scaleLabels.off") })}
            {SCALE_LABEL_LAYOUTS.map((layout) => renderOption(layout, describeLayout(layout)))}
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
