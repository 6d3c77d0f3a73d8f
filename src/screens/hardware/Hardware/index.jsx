import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import { PRINTER_KINDS } from "../../../hardware/printers/printer";
import { useHardwareStatus } from "../../../hooks/useHardware";
import { useRouteNames } from "../../../hooks/useRouteNames";
import Screen from "../../shared/Screen";
import { DEVICE_APPEARANCES } from "../deviceAppearance";
import StatusPill from "../StatusPill";
import WaitingJobs from "../WaitingJobs";
import ScannerTest from "./ScannerTest";

export default function HardwareScreen({ navigation }) {
  const { t } = useTranslation();
  const hardware = useHardwareStatus();
  const canPrintLabels = useRouteNames().includes("Labels");

  function openSetup(kind) {
    if (kind === "scale") navigation.navigate("ScaleSetup");
    else navigation.navigate("PrinterSetup", { kind });
  }

  return (
    <Screen>
      <ScrollBody>
        <Section title={t("devices.thisRegister")}>
          <Card isList>
            {Object.entries(hardware).map(([kind, { device, status }]) => (
              <ListRow
                key={kind}
                hasChevron
                {...DEVICE_APPEARANCES[kind]}
                title={t(`devices.kinds.${kind}`)}
                subtitle={device?.name}
                badge={<StatusPill status={status} />}
                onPress={() => openSetup(kind)}
              />
            ))}
          </Card>
        </Section>
        {PRINTER_KINDS.map((kind) => (
          <WaitingJobs key={kind} kind={kind} />
        ))}
        {canPrintLabels && (
          <Card isList>
            <ListRow
              hasChevron
              icon="pricetags-outline"
              tone="warning"
              title={t("routes.Labels")}
              subtitle={t("labels.changedPrices")}
              onPress={() => navigation.navigate("Labels")}
            />
          </Card>
        )}
        <ScannerTest />
      </ScrollBody>
    </Screen>
  );
}
