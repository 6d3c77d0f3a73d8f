import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import KeyboardSafeView from "../../../components/atoms/KeyboardSafeView/KeyboardSafeView";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { useLayout } from "../../../theme";
import Caption from "../parts/Caption";
import RangeChips from "../parts/RangeChips";
import { REPORT_TYPES } from "../reportTypes";
import { useReportRange } from "../useReportRange";
import Overview from "./Overview";

export default function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [range, setSelection] = useReportRange();
  const [paneName, setPaneName] = useState("profit");
  const { Content } = REPORT_TYPES[paneName];

  function openReport(name) {
    if (isWide) setPaneName(name);
    else navigation.navigate("Report", { name, preset: range.preset, ...range.days });
  }

  const pane = (
    <KeyboardSafeView>
      <Toolbar>
        <AppText variant="title" role="heading" aria-level={2}>
          {t(`reports.${paneName}.title`)}
        </AppText>
        <Caption text={t(`reports.${paneName}.hint`)} />
      </Toolbar>
      <Content key={paneName} name={paneName} range={range} />
    </KeyboardSafeView>
  );

  return (
    <SplitView pane={pane}>
      <RangeChips range={range} onChange={setSelection} />
      <Overview range={range} selectedName={isWide ? paneName : null} onOpenReport={openReport} />
    </SplitView>
  );
}
