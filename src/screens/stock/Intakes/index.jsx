import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Chip from "../../../components/atoms/Chip/Chip";
import Stack from "../../../components/atoms/Stack/Stack";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { useServices } from "../../../hooks/useApp";
import { useDetailSelection } from "../../../hooks/useDetailSelection";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useIsOnline } from "../../../hooks/useRegister";
import Screen from "../../shared/Screen";
import IntakeDetailContent from "../IntakeDetail/IntakeDetailContent";
import DayList from "../parts/DayList";
import IntakeRow from "./IntakeRow";

export default function IntakesScreen({ navigation }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const { selectedId, openDetail } = useDetailSelection("IntakeDetail", "intakeId");
  const intakes = usePagedQuery({
    queryKey: ["intakes"],
    fetchPage: (offset) => api.intakes.listIntakes({ offset }),
  });

  function openIntake({ id, status }) {
    if (status === "confirmed") openDetail(id);
    else navigation.navigate("IntakeReview", { intakeId: id });
  }

  const footer = (
    <>
      <Button
        isCompact
        variant={isOnline ? "secondary" : "primary"}
        icon="barcode-outline"
        label={t("intakes.enterByHand")}
        onPress={() => navigation.navigate("IntakeEntry")}
      />
      <Button
        icon="camera-outline"
        label={t(isOnline ? "routes.NoteCapture" : "intakes.photoNeedsInternet")}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate("NoteCapture")}
      />
    </>
  );
  const pane = selectedId ? (
    <IntakeDetailContent key={selectedId} intakeId={selectedId} />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title={t("intakes.selectTitle")}
      message={t("intakes.selectMessage")}
    />
  );

  return (
    <Screen>
      <SplitView pane={pane}>
        <Toolbar>
          <ChipRow>
            <Chip
              icon="list-outline"
              label={t("routes.PurchaseLists")}
              onPress={() => navigation.navigate("PurchaseLists")}
            />
            <Chip
              icon="storefront-outline"
              label={t("routes.Suppliers")}
              onPress={() => navigation.navigate("Suppliers")}
            />
          </ChipRow>
        </Toolbar>
        <Stack isFlexible>
          <DayList
            {...intakes}
            timeField="createdAt"
            emptyState={
              <EmptyState
                icon="document-text-outline"
                title={t("intakes.emptyTitle")}
                message={t("intakes.emptyMessage")}
              />
            }
            renderRow={(intake) => (
              <IntakeRow
                intake={intake}
                isHighlighted={intake.id === selectedId}
                onPress={() => openIntake(intake)}
              />
            )}
          />
        </Stack>
        <FooterBar>{footer}</FooterBar>
      </SplitView>
    </Screen>
  );
}
