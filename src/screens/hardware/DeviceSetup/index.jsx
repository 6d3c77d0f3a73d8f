import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useRegister } from "../../../hooks/useRegister";
import { forgetDevice } from "../../../state/devices";
import Screen from "../../shared/Screen";
import { DEVICE_APPEARANCES } from "../deviceAppearance";
import DeviceLinks from "../DeviceLinks";
import StatusPill from "../StatusPill";

/** The screen of a saved `device`: its name and `status`, its options as `children`, and Forget. */
export default function DeviceSetup({ kind, device, status, footer, children }) {
  const { t } = useTranslation();
  const register = useRegister();
  const [handleForget] = useConfirmedAction(
    {
      title: t("devices.forgetTitle", { name: device.name }),
      message: t(`devices.forgetMessage.${kind}`),
      confirmLabel: t("devices.forget"),
    },
    () => forgetDevice(register, kind),
  );

  return (
    <Screen title={t(`devices.kinds.${kind}`)} footer={footer}>
      <ScrollBody>
        <Card isList>
          <ListRow
            {...DEVICE_APPEARANCES[kind]}
            title={device.name}
            subtitle={t(`devices.transports.${device.transport}`)}
            badge={<StatusPill status={status} />}
          />
        </Card>
        {children}
        <DeviceLinks kind={kind} />
        <Button
          isCompact
          variant="danger"
          icon="unlink-outline"
          label={t("devices.forget")}
          onPress={handleForget}
        />
      </ScrollBody>
    </Screen>
  );
}
