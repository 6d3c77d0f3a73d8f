import { createFakeHardware } from "../../../dev/fakes/hardware";
import { buildBluetoothDevice, listPrintouts } from "../../../test/printing";

const LONG_TEXT = Array.from({ length: 200 }, (_, index) => `line ${index}`).join("\n");

let hardware;

const printText = (text) => hardware.printer.print("receipt", Buffer.from(text));
const setUnplugged = (...unpluggedKinds) => hardware.peripherals.state.setState({ unpluggedKinds });

async function searchNames() {
  const names = [];
  const { signal } = new AbortController();
  await hardware.transports.bluetooth.searchDevices(({ name }) => names.push(name), signal);
  return names;
}

beforeEach(() => {
  hardware = createFakeHardware(Date);
  hardware.printer.setDevices({ receipt: buildBluetoothDevice("receipt") });
});

afterEach(() => hardware.printer.setDevices({}));

test("finds the devices that are switched on", async () => {
  setUnplugged("label");

  expect(await searchNames()).toEqual(["Counter printer", "Counter scale"]);
});

test.each([
  ["PoweredOff", "bluetooth_off"],
  ["Unauthorized", "bluetooth_denied"],
  ["Unsupported", "bluetooth_unsupported"],
])("reports the adapter state %s", async (bluetoothState, code) => {
  hardware.peripherals.state.setState({ bluetoothState });

  await expect(searchNames()).rejects.toMatchObject({ code });
});

test("reports a refused permission request", async () => {
  hardware = createFakeHardware(Date, { requestAccess: async () => false });

  await expect(searchNames()).rejects.toMatchObject({ code: "bluetooth_denied" });
});

test("delivers a receipt longer than one packet whole and in order", async () => {
  await printText(LONG_TEXT);

  expect(listPrintouts(hardware)).toEqual([LONG_TEXT]);
});

test("keeps two simultaneous jobs for one printer apart", async () => {
  await Promise.all([printText(LONG_TEXT), printText("second")]);

  expect(listPrintouts(hardware)).toEqual([LONG_TEXT, "second"]);
});

test("reports a disconnect during a job", async () => {
  const printing = printText(LONG_TEXT);

  setTimeout(() => setUnplugged("receipt"));

  await expect(printing).rejects.toMatchObject({ code: "connection_lost" });
});

test("reconnects for the job after a disconnect", async () => {
  await printText("first");
  setUnplugged("receipt");
  setUnplugged();
  const connectToDevice = jest.spyOn(hardware.bluetoothManager, "connectToDevice");

  await printText("second");

  expect(connectToDevice).toHaveBeenCalledTimes(1);
});

test("refuses and disconnects a device that is not a printer", async () => {
  const checking = hardware.printer.checkConnection(buildBluetoothDevice("scale"));

  await expect(checking).rejects.toMatchObject({ code: "unsupported_device" });
  expect(hardware.bluetoothManager.connectedIds.size).toBe(0);
});
