import Button from "../../../components/atoms/Button/Button";
import ReceiptPreview from "../../../components/molecules/ReceiptPreview/ReceiptPreview";
import Section from "../../../components/molecules/Section/Section";
import { buildLabel, LABEL_SIZES } from "../../../hardware/printers/labelLayout";
import { buildTestPage } from "../../../hardware/printers/receiptLayout";
import { usePrinterStatus } from "../../../hooks/useHardware";
import { useLayoutContext } from "../../../hooks/useLayoutContext";
import { useRegister } from "../../../hooks/useRegister";
import { useRegisterAction } from "../../../hooks/useRegisterAction";
import { setDeviceOptions } from "../../../state/devices";
import { enqueuePrintJob } from "../../../state/printQueue";
import DevicePicker from "../DevicePicker";
import DeviceSetup from "../DeviceSetup";
import LabelPreview from "../LabelPreview";
import WaitingJobs from "../WaitingJobs";
import { LabelOptions, ReceiptOptions } from "./PrinterOptions";

// GS1 reserves the prefix 952 for demonstrations.
const TEST_VARIANT = { attrs: {}, barcodes: ["9521234567899"] };

export default function PrinterSetupScreen({ route }) {
  const kind = route.params?.kind === "label" ? "label" : "receipt";
  const register = useRegister();
  const context = useLayoutContext();
  const { device, status } = usePrinterStatus(kind);
  const queueJob = useRegisterAction(enqueuePrintJob);
  if (!device) return <DevicePicker kind={kind} />;

  const title = context.t("printing.testPrint");
  const content = buildTestContent(kind, device, context, register.engine.getTime());
  const Options = kind === "label" ? LabelOptions : ReceiptOptions;
  const footer = (
    <Button
      icon="print-outline"
      label={title}
      isBusy={status === "printing"}
      onPress={() => queueJob({ kind, title, ...content })}
    />
  );

  return (
    <DeviceSetup kind={kind} device={device} status={status} footer={footer}>
      <WaitingJobs kind={kind} />
      <Options device={device} onChange={(options) => setDeviceOptions(register, kind, options)} />
      <Section title={context.t("printing.testPreview")}>
        {content.rows ? (
          <ReceiptPreview rows={content.rows} />
        ) : (
          <LabelPreview label={content.labels[0]} size={LABEL_SIZES[device.sizeName]} />
        )}
      </Section>
    </DeviceSetup>
  );
}

function buildTestContent(kind, { columnCount }, context, time) {
  if (kind === "receipt") return { rows: buildTestPage({ columnCount, time, ...context }) };
  const product = { name: context.store.name, price: 1200, mainUnit: "piece" };
  return {
    labels: [buildLabel({ product, variant: TEST_VARIANT, copies: 1 }, context.formatters)],
  };
}
