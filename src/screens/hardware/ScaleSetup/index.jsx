import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { SCALE_PROTOCOLS } from "../../../hardware/scales/protocols";
import { useScaleReading, useScaleStatus } from "../../../hooks/useHardware";
import { useRegister } from "../../../hooks/useRegister";
import { setDeviceOptions } from "../../../state/devices";
import DevicePicker from "../DevicePicker";
import DeviceSetup from "../DeviceSetup";
import ScaleDisplay from "../ScaleDisplay";

export default function ScaleSetupScreen() {
  const { t } = useTranslation();
  const register = useRegister();
  const { device, status } = useScaleStatus();
  const reading = useScaleReading();
  if (!device) return <DevicePicker kind="scale" />;

  const options = Object.keys(SCALE_PROTOCOLS).map((value) => ({
    value,
    label: t(`weighing.protocols.${value}`),
  }));
  return (
    <DeviceSetup kind="scale" device={device} status={status}>
      <Card>
        <ScaleDisplay reading={reading} />
        <SelectField
          label={t("weighing.protocol")}
          hint={t("weighing.protocolHint")}
          options={options}
          value={device.protocol}
          onChange={(protocol) => setDeviceOptions(register, "scale", { protocol })}
        />
      </Card>
    </DeviceSetup>
  );
}
