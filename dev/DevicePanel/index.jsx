import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { create, useStore } from "zustand";

import AppText from "../../src/components/atoms/AppText/AppText";
import IconButton from "../../src/components/atoms/IconButton/IconButton";
import Row from "../../src/components/atoms/Row/Row";
import Touchable from "../../src/components/atoms/Touchable/Touchable";
import ScrollBody from "../../src/components/molecules/ScrollBody/ScrollBody";
import SwitchRow from "../../src/components/molecules/SwitchRow/SwitchRow";
import { useServices } from "../../src/hooks/useApp";
import AccountControls from "./AccountControls";
import HardwareControls from "./HardwareControls";
import ScannerControls from "./ScannerControls";
import { useStyles } from "./styles";

// Outside React, because the panel is mounted again whenever a sheet opens or closes.
const usePanelState = create(() => ({ isOpen: false }));
const closePanel = () => usePanelState.setState({ isOpen: false });

/** Controls for the stand-ins, behind a tab on the right edge of the screen. */
export default function DevicePanel({ httpClient }) {
  const styles = useStyles();
  const { network } = useServices();
  const isOpen = usePanelState((state) => state.isOpen);
  const isOffline = useStore(network.state, (state) => state.isSwitchedOff);

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Device panel"
        hitSlop={12}
        style={styles.tab}
        onPress={() => usePanelState.setState({ isOpen: true })}
      >
        <View style={styles.grip} />
      </Touchable>
    );
  }
  return (
    <SafeAreaView edges={["top", "right"]} style={styles.panel}>
      <ScrollBody>
        <Row>
          <AppText isFlexible variant="title">
            Device panel
          </AppText>
          <IconButton icon="close" label="Close device panel" onPress={closePanel} />
        </Row>
        <SwitchRow
          label="Go offline"
          value={isOffline}
          onChange={(isSwitchedOff) => network.state.setState({ isSwitchedOff })}
        />
        <AccountControls httpClient={httpClient} onSignedIn={closePanel} />
        <ScannerControls onScanned={closePanel} />
        <HardwareControls />
      </ScrollBody>
    </SafeAreaView>
  );
}
