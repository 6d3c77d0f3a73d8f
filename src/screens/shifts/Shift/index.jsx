import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { findOpenShift } from "../../../domain/shifts";
import { useCollection, useRegister } from "../../../hooks/useRegister";
import { openCashDrawer } from "../../../state/receipts";
import { useLayout } from "../../../theme";
import Screen from "../../shared/Screen";
import CashEntrySheet from "./CashEntrySheet";
import CloseSheet from "./CloseSheet";
import CurrentShift, { CASH_ENTRY_ICONS } from "./CurrentShift";
import FloatSheet from "./FloatSheet";
import ReportSheet from "./ReportSheet";
import ShiftHistory from "./ShiftHistory";

const VIEWS = ["current", "history"];

export default function ShiftScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const register = useRegister();
  const { registerId } = register.getSession();
  const shifts = useCollection("shifts");
  const [view, setView] = useState("current");
  // "float", "close", or the kind of a cash entry.
  const [formName, setFormName] = useState(null);
  const [reportedShift, setReportedShift] = useState(null);
  const shift = findOpenShift(shifts, registerId);
  const closeForm = () => setFormName(null);
  const history = <ShiftHistory onSelect={setReportedShift} />;
  const pane = (
    <>
      <Toolbar>
        <AppText variant="title" role="heading" aria-level={2}>
          {t("shifts.history")}
        </AppText>
      </Toolbar>
      {history}
    </>
  );

  function openForm(name) {
    setFormName(name);
    openCashDrawer(register);
  }

  return (
    <Screen>
      <SplitView pane={pane}>
        {!isWide && (
          <Toolbar>
            <ChipRow
              options={VIEWS.map((value) => ({ value, label: t(`shifts.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </Toolbar>
        )}
        {isWide || view === "current" ? (
          <>
            {shift ? (
              <CurrentShift shift={shift} onOpenForm={openForm} onReport={setReportedShift} />
            ) : (
              <EmptyState
                icon="cash-outline"
                title={t("shifts.noneTitle")}
                message={t("shifts.noneMessage")}
              />
            )}
            <FooterBar>
              <Button
                label={t(shift ? "shifts.close" : "shifts.open")}
                onPress={() => openForm(shift ? "close" : "float")}
              />
            </FooterBar>
          </>
        ) : (
          history
        )}
      </SplitView>
      {formName === "float" && <FloatSheet isShiftOpen={shift !== null} onClose={closeForm} />}
      {formName in CASH_ENTRY_ICONS && shift && (
        <CashEntrySheet kind={formName} shift={shift} onClose={closeForm} />
      )}
      {formName === "close" && shift && (
        <CloseSheet shift={shift} onSave={setReportedShift} onClose={closeForm} />
      )}
      {reportedShift && (
        <ReportSheet
          shift={shifts.get(reportedShift.id) ?? reportedShift}
          onClose={() => setReportedShift(null)}
        />
      )}
    </Screen>
  );
}
