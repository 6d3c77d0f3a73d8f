import { useTranslation } from "react-i18next";

import Screen from "../../shared/Screen";
import RangeChips from "../parts/RangeChips";
import { REPORT_TYPES } from "../reportTypes";
import { useReportRange } from "../useReportRange";

/** The params are the report's `name` and the initial selection of `useReportRange`. */
export default function ReportScreen({ route }) {
  const { t } = useTranslation();
  const [range, setSelection] = useReportRange(route.params);
  const name = Object.hasOwn(REPORT_TYPES, route.params?.name) ? route.params.name : "profit";
  const { Content, hasRange } = REPORT_TYPES[name];
  return (
    <Screen title={t(`reports.${name}.title`)}>
      {hasRange && <RangeChips range={range} onChange={setSelection} />}
      <Content name={name} range={range} />
    </Screen>
  );
}
