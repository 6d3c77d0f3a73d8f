import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import Banner from "../../../components/molecules/Banner/Banner";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import { shareFile } from "../../../hardware/files/shareFile";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../hooks/useApp";
import { useToday } from "../../../hooks/useToday";
import Screen from "../../shared/Screen";
import OnlineButton from "../OnlineButton";

const KIND_ICONS = { products: "cube-outline", members: "people-outline" };
const FORMAT_ICONS = { xlsx: "grid-outline", csv: "document-text-outline" };

export default function ExportScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const today = useToday();
  const [kind, setKind] = useState("products");
  const [fileFormat, setFileFormat] = useState("xlsx");
  const [exportFile, isExporting] = useAction(async () => {
    const content = await api.imports.downloadExport({ kind, fileFormat });
    await shareFile(`${kind}-${today}.${fileFormat}`, content);
  });

  return (
    <Screen
      footer={
        <OnlineButton
          icon="share-outline"
          label={t(`imports.${kind}.export`)}
          isBusy={isExporting}
          onPress={exportFile}
        />
      }
    >
      <ScrollBody>
        <ChoiceSection name="kind" icons={KIND_ICONS} value={kind} onChange={setKind} />
        <ChoiceSection
          name="format"
          icons={FORMAT_ICONS}
          value={fileFormat}
          onChange={setFileFormat}
        />
        <Banner tone="info" icon="bulb-outline" message={t("imports.export.tip")} />
      </ScrollBody>
    </Screen>
  );
}

function ChoiceSection({ name, icons, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`imports.export.${name}`)}>
      <Card isList role="radiogroup">
        {Object.entries(icons).map(([option, icon]) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === value}
            icon={icon}
            title={t(`imports.export.${option}.title`)}
            subtitle={t(`imports.export.${option}.hint`)}
            trailing={
              <Icon
                name={option === value ? "checkmark-circle" : "ellipse-outline"}
                color={option === value ? "brand" : "secondary"}
              />
            }
            onPress={() => onChange(option)}
          />
        ))}
      </Card>
    </Section>
  );
}
