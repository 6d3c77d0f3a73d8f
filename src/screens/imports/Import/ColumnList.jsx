import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import OptionSheet from "../../../components/molecules/OptionSheet/OptionSheet";
import Section from "../../../components/molecules/Section/Section";
import { getFieldLabel, listOfferedFields } from "./importFields";

/** The file's columns and their fields. `onChange` receives every column's field, "" if unused. */
export default function ColumnList({ report, isDisabled, onChange }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(report.missingFields.length > 0);
  const [openColumn, setOpenColumn] = useState(null);
  const columns = report.columns.map((column, index) => ({
    ...column,
    index,
    title: column.title || t("imports.untitledColumn", { number: index + 1 }),
  }));
  const shownColumns = columns.filter(({ field }) => field || isExpanded);
  const hiddenCount = columns.length - shownColumns.length;

  function assignField(newField) {
    const fields = columns.map(({ field }) => (field === newField ? "" : field));
    fields[openColumn.index] = newField;
    setIsExpanded(true);
    onChange(fields);
  }

  return (
    <Section title={t("imports.columns")}>
      <Card isList>
        {shownColumns.map((column) => (
          <ListRow
            key={column.index}
            hasChevron
            title={column.title}
            subtitle={column.sample}
            badge={
              <Pill
                tone={column.field ? "brand" : "secondary"}
                label={getFieldLabel(t, column.field)}
              />
            }
            isDisabled={isDisabled}
            onPress={() => setOpenColumn(column)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            isCompact
            variant="plain"
            label={t("imports.showUnused", { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
      {openColumn && (
        <OptionSheet
          title={t("imports.chooseField", { title: openColumn.title })}
          options={["", ...listOfferedFields(report)].map((value) => ({
            value,
            label: getFieldLabel(t, value),
          }))}
          value={openColumn.field}
          onChange={assignField}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </Section>
  );
}
