import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Banner from "../../../components/molecules/Banner/Banner";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import { useAction } from "../../../hooks/useAction";
import DeviceProblem from "../DeviceProblem";
import StatusPill from "../StatusPill";
import { useDeviceSearch } from "./useDeviceSearch";

export default function BluetoothSearch({ onConnect }) {
  const { t } = useTranslation();
  const { status, devices, error, startSearch, stopSearch } = useDeviceSearch();
  const [selectedAddress, setSelectedAddress] = useState(null);
  const [handleConnect, isConnecting] = useAction((device) => {
    stopSearch();
    setSelectedAddress(device.address);
    return onConnect(device);
  });

  const connectLabel = (
    <AppText variant="strong" color="brand">
      {t("devices.connect")}
    </AppText>
  );
  const renderDevice = (device) => (
    <ListRow
      key={device.address}
      icon="bluetooth"
      title={device.name}
      subtitle={device.address}
      badge={
        isConnecting && device.address === selectedAddress ? (
          <StatusPill status="connecting" />
        ) : (
          connectLabel
        )
      }
      onPress={() => handleConnect(device)}
    />
  );

  return (
    <>
      {error && <DeviceProblem error={error} />}
      {status === "finished" && devices.length === 0 && (
        <Banner tone="info" icon="search-outline" message={t("devices.nothingFound")} />
      )}
      {devices.length > 0 && (
        <Section title={t("devices.nearby")}>
          <Card isList>{devices.map(renderDevice)}</Card>
        </Section>
      )}
      <Button
        variant={devices.length > 0 ? "secondary" : "primary"}
        icon="search-outline"
        label={t(`devices.search.${status}`)}
        isBusy={status === "searching"}
        isDisabled={isConnecting}
        onPress={startSearch}
      />
    </>
  );
}
