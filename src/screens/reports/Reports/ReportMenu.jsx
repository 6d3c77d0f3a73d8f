import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import { useFormatters } from "../../../hooks/useFormatters";
import { REPORT_TYPES } from "../reportTypes";

const SECTIONS = ["money", "sales", "store"];

export default function ReportMenu({ netProfit, selectedName, onSelect }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return SECTIONS.map((section) => (
    <Section key={section} title={t(`reports.sections.${section}`)}>
      <Card isList>
        {Object.entries(REPORT_TYPES)
          .filter(([, type]) => type.section === section)
          .map(([name, { icon, tone }]) => (
            <ListRow
              key={name}
              hasChevron
              icon={icon}
              tone={tone}
              title={t(`reports.${name}.title`)}
              subtitle={t(`reports.${name}.hint`)}
              value={name === "profit" && formatMoney(netProfit)}
              valueColor={netProfit < 0 ? "error" : "success"}
              isHighlighted={name === selectedName}
              onPress={() => onSelect(name)}
            />
          ))}
      </Card>
    </Section>
  ));
}
