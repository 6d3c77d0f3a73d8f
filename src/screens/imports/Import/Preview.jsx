import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Banner from "../../../components/molecules/Banner/Banner";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { formatPhone } from "../../../domain/phones";
import { getVariantName } from "../../../domain/products";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";
import ColumnList from "./ColumnList";
import CountSummary from "./CountSummary";
import ProblemList from "./ProblemList";

// An option is offered once a value of the file has `problemCode`.
const AMBIGUITIES = [
  { name: "decimalSeparator", problemCode: "ambiguous_number", values: { point: ".", comma: "," } },
  {
    name: "dateOrder",
    problemCode: "ambiguous_date",
    values: { dayFirst: "dmy", monthFirst: "mdy" },
  },
];

export default function Preview({ asset, options, report, isBusy, onChooseFile, onChangeOptions }) {
  const { t } = useTranslation();
  const ambiguities = AMBIGUITIES.filter(
    ({ name, problemCode }) =>
      options[name] || report.errors.some(({ code }) => code === problemCode),
  );
  const stockColumn = report.columns.find(({ field }) => field === "stock");
  const missingFields = report.missingFields.map((field) => t(`imports.fields.${field}`));

  return (
    <ScrollBody>
      <Card isList>
        <ListRow
          icon="document-text-outline"
          title={asset.name}
          subtitle={t("imports.notSavedYet")}
          trailing={
            <Button
              isCompact
              variant="secondary"
              label={t("imports.changeFile")}
              isDisabled={isBusy}
              onPress={onChooseFile}
            />
          }
        />
      </Card>
      {missingFields.length > 0 ? (
        <Banner
          icon="help-circle-outline"
          message={t("imports.missingFields", { fields: missingFields.join(", ") })}
        />
      ) : (
        <CountSummary report={report} />
      )}
      {stockColumn && report.updatedCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={t("imports.replacesStock", { title: stockColumn.title })}
        />
      )}
      {ambiguities.map(({ name, values }) => (
        <Card key={name}>
          <SelectField
            label={t(`imports.${name}.label`)}
            options={Object.entries(values).map(([key, value]) => ({
              value,
              label: t(`imports.${name}.${key}`),
            }))}
            value={options[name]}
            isDisabled={isBusy}
            onChange={(value) => onChangeOptions({ [name]: value })}
          />
        </Card>
      ))}
      <ProblemList report={report} />
      <ColumnList
        report={report}
        isDisabled={isBusy}
        onChange={(columnFields) => onChangeOptions({ columnFields })}
      />
      {report.rows.length > 0 && (
        <Section title={t("imports.firstRows")}>
          <Card isList>
            {report.rows.map((row) => (
              <SampleRow key={row.row} row={row} />
            ))}
          </Card>
        </Section>
      )}
    </ScrollBody>
  );
}

function SampleRow({ row }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatNumber } = useFormatters();
  const { country } = useStoreSettings();
  const details = row.phone
    ? [formatPhone(row.phone, country), row.birthday && formatDay(row.birthday)]
    : [row.barcode, row.stock !== null && t("stock.inStock", { qty: formatNumber(row.stock) })];
  const amount = row.price ?? row.balance;
  return (
    <ListRow
      title={row.attrs ? getVariantName(row, row) : row.name}
      subtitle={details.filter(Boolean).join(" · ")}
      value={amount ? formatMoney(amount) : undefined}
    />
  );
}
