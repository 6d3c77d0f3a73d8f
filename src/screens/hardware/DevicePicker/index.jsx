import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Chip from "../../../components/atoms/Chip/Chip";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import { useServices } from "../../../hooks/useApp";
import { useRegister } from "../../../hooks/useRegister";
import { connectDevice } from "../../../state/devices";
import { useLayout } from "../../../theme";
import Screen from "../../shared/Screen";
import { DEVICE_APPEARANCES } from "../deviceAppearance";
import DeviceLinks from "../DeviceLinks";
import DeviceProblem from "../DeviceProblem";
import BluetoothSearch from "./BluetoothSearch";
import NetworkForm from "./NetworkForm";

const PICKERS = {
  bluetooth: { icon: "bluetooth", Picker: BluetoothSearch },
  tcp: { icon: "wifi", Picker: NetworkForm },
};

/** The screen that finds and saves the device of `kind`. */
export default function DevicePicker({ kind }) {
  const { t } = useTranslation();
  const transportNames = Object.keys(useServices().transports);
  return (
    <Screen title={t(`devices.kinds.${kind}`)}>
      {transportNames.length > 0 ? (
        <TransportChoice kind={kind} transportNames={transportNames} />
      ) : (
        <EmptyState
          {...DEVICE_APPEARANCES[kind]}
          title={t("devices.browserTitle")}
          message={t(`devices.forgetMessage.${kind}`)}
        />
      )}
    </Screen>
  );
}

function TransportChoice({ kind, transportNames }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const register = useRegister();
  const [transport, setTransport] = useState(transportNames[0]);
  const [error, setError] = useState(null);
  const { Picker } = PICKERS[transport];

  function handleTransportChange(name) {
    setError(null);
    setTransport(name);
  }

  function handleConnect(device) {
    setError(null);
    return connectDevice(register, kind, { transport, ...device }).catch(setError);
  }

  return (
    <ScrollBody>
      <Stack gap="sm" align="center" padding={isShort ? "none" : "sm"}>
        {!isShort && <IconTile {...DEVICE_APPEARANCES[kind]} size={72} />}
        <AppText color="secondary" align="center">
          {t(`devices.connectHint.${kind}`)}
        </AppText>
        <Row isWrapping justify="center">
          {transportNames.map((name) => (
            <Chip
              key={name}
              icon={PICKERS[name].icon}
              label={t(`devices.transports.${name}`)}
              isSelected={name === transport}
              onPress={() => handleTransportChange(name)}
            />
          ))}
        </Row>
      </Stack>
      {error && <DeviceProblem error={error} />}
      <Picker kind={kind} onConnect={handleConnect} />
      <DeviceLinks kind={kind} />
    </ScrollBody>
  );
}
