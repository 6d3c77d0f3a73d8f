import { ScrollView } from "react-native";
import { useStore } from "zustand";

import AppText from "../../src/components/atoms/AppText/AppText";
import Card from "../../src/components/atoms/Card/Card";
import Chip from "../../src/components/atoms/Chip/Chip";
import Row from "../../src/components/atoms/Row/Row";
import Section from "../../src/components/molecules/Section/Section";
import SwitchRow from "../../src/components/molecules/SwitchRow/SwitchRow";
import { useServices } from "../../src/hooks/useApp";
import { PERIPHERALS } from "../fakes/peripherals";
import { useStyles } from "./styles";

const WEIGHTS = { Empty: 0, "50 g": 0.05, "750 g": 0.75, "800 g": 0.8, "2.345 kg": 2.345 };
const BLUETOOTH_STATES = { On: "PoweredOn", Off: "PoweredOff", Denied: "Unauthorized" };
const SHOWN_PRINTOUT_COUNT = 5;

export default function HardwareControls() {
  const styles = useStyles();
  const { state } = useServices().peripherals;
  const values = useStore(state);
  const { unpluggedKinds, printouts } = values;

  function setUnplugged(kind, isUnplugged) {
    const otherKinds = unpluggedKinds.filter((other) => other !== kind);
    state.setState({ unpluggedKinds: isUnplugged ? [...otherKinds, kind] : otherKinds });
  }

  const renderChoice = (name, valuesByLabel) => (
    <Row isWrapping gap="xs">
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <Chip
          key={label}
          label={label}
          isSelected={values[name] === value}
          onPress={() => state.setState({ [name]: value })}
        />
      ))}
    </Row>
  );

  const renderPrintout = ({ kind, text }, index) => (
    <Card key={index} padding="sm" aria-label={`Printed ${kind}`}>
      <ScrollView horizontal>
        <AppText style={styles.printout}>{text}</AppText>
      </ScrollView>
    </Card>
  );

  return (
    <>
      <Section title="Weight on the scale">
        {renderChoice("kg", WEIGHTS)}
        <SwitchRow
          label="Still moving"
          value={values.isMoving}
          onChange={(isMoving) => state.setState({ isMoving })}
        />
      </Section>
      <Section title="Bluetooth">{renderChoice("bluetoothState", BLUETOOTH_STATES)}</Section>
      {PERIPHERALS.map(({ kind, name, host }) => (
        <SwitchRow
          key={kind}
          label={`Unplug ${name}`}
          hint={`Bluetooth, or ${host}`}
          value={unpluggedKinds.includes(kind)}
          onChange={(isUnplugged) => setUnplugged(kind, isUnplugged)}
        />
      ))}
      <Section title={printouts.length > 0 ? "Printed, newest first" : "Nothing printed yet"}>
        {printouts.slice(-SHOWN_PRINTOUT_COUNT).reverse().map(renderPrintout)}
      </Section>
    </>
  );
}
