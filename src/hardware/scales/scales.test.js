import { createFakeHardware } from "../../../dev/fakes/hardware";
import { buildBluetoothDevice, waitForState } from "../../../test/printing";
import { createFrameParser, SCALE_PROTOCOLS } from "./protocols";
import { createScale } from "./scale";

const encodeFrame = (text) => Buffer.from(text, "latin1");
const CAS_FRAME = "\x01\x02S 00.750kg\x63\x03\x04";

describe.each([
  ["continuous", "ST,GS,+  0.750kg\r\n", "stable", 750],
  ["continuous", "US,NT,-  0.020kg\r\n", "moving", -20],
  ["continuous", "ST,GS,   0.750,Kg\r\n", "stable", 750],
  ["continuous", "ST,GS,     750 g\r\n", "stable", 750],
  ["continuous", "ST,GS,1\xc4,   0.750 kg\r\n", "stable", 750],
  ["continuous", "OL,GS,        kg\r\n", "outOfRange", null],
  ["toledo", "\x0200.750\r", "stable", 750],
  ["toledo", "\x8200.\xb750N\x8d", "stable", 750],
  ["toledo", "\x0201.65\r", "stable", 748.4274105],
  ["toledo", "\x02?\x41\r", "moving", null],
  ["toledo", "\x02?\x42\r", "outOfRange", null],
  ["cas", CAS_FRAME, "stable", 750],
  ["cas", "\x01\x02S 00.750kg\x60\x03\x04\x10", "stable", 750],
  ["cas", "\x01\x02U 00.750kg\x65\x03\x04", "moving", 750],
  ["cas", "\x01\x02S-00.020kg\x6e\x03\x04", "stable", -20],
  ["cas", "\x01\x02SFFFFFFFkg\x19\x03\x04", "outOfRange", null],
])("the %s frame %j", (protocol, frame, status, grams) => {
  test("is read whole", () => {
    const parseBytes = createFrameParser(SCALE_PROTOCOLS[protocol]);

    expect(parseBytes(encodeFrame(frame))).toEqual([{ status, grams }]);
  });

  test("is read byte by byte after junk and a truncated frame", () => {
    const parseBytes = createFrameParser(SCALE_PROTOCOLS[protocol]);
    const bytes = encodeFrame(`${"\x00\xff9".repeat(50)}${frame.slice(0, 2)}${frame}`);

    expect([...bytes].flatMap((byte) => parseBytes([byte]))).toEqual([{ status, grams }]);
  });
});

test.each([
  ["a tare line", "continuous", "ST,TR,+  0.050kg\r\n"],
  ["a decimal comma", "continuous", "ST,GS, 0,750kg\r\n"],
  ["a wrong check byte", "cas", CAS_FRAME.replace("750", "150")],
])("ignores %s", (_title, protocol, frame) => {
  expect(createFrameParser(SCALE_PROTOCOLS[protocol])(encodeFrame(frame))).toEqual([]);
});

describe("a connected scale", () => {
  const clock = { time: 0, now: () => clock.time };
  let scale;
  let peripherals;
  const waitForStatus = (status) => waitForState(scale.state, (state) => state.status === status);

  function connectScale(fakeState) {
    ({ scale, peripherals } = createFakeHardware(clock));
    peripherals.state.setState({ ...fakeState });
    scale.setDevice({ ...buildBluetoothDevice("scale"), protocol: "continuous" });
  }

  afterEach(() => {
    scale.setDevice(null);
    jest.useRealTimers();
  });

  test("gives a stable weight in kg", async () => {
    connectScale();
    await waitForStatus("stable");

    expect(scale.read()).toBe(0.75);
  });

  test.each([{ isMoving: true }, { kg: 0 }, { kg: -0.02 }])("refuses %j", async (fakeState) => {
    connectScale(fakeState);
    await waitForState(scale.state, ({ kg }) => kg !== null);

    expect(scale.read).toThrow("scale has status=");
  });

  test("refuses a stale weight", async () => {
    connectScale();
    await waitForStatus("stable");

    clock.time += 1501;

    expect(scale.read).toThrow("status=silent");
  });

  test("reconnects after a lost connection", async () => {
    connectScale();
    await waitForStatus("stable");
    peripherals.state.setState({ unpluggedKinds: ["scale"] });
    await waitForStatus("disconnected");

    peripherals.state.setState({ unpluggedKinds: [], kg: 1.2 });

    expect((await waitForStatus("stable")).kg).toBe(1.2);
  });

  test("reopens a link that stays silent", async () => {
    jest.useFakeTimers();
    const openLink = jest.fn(async () => ({ closeLink() {} }));
    scale = createScale({ tcp: { openLink } }, clock);
    scale.setDevice({ transport: "tcp", protocol: "continuous" });

    await jest.advanceTimersByTimeAsync(13_000);

    expect(openLink).toHaveBeenCalledTimes(2);
  });

  test.each([
    ["toledo", { W: "\x0200.750\r" }],
    ["cas", { "\x05": "\x06", "\x11": CAS_FRAME }],
  ])("is polled in the %s protocol", async (protocol, replies) => {
    const openLink = async (_device, { onData }) => ({
      writeBytes: async (bytes) => onData(encodeFrame(replies[bytes.toString()])),
      closeLink() {},
    });
    scale = createScale({ tcp: { openLink } }, clock);

    scale.setDevice({ transport: "tcp", protocol });

    expect((await waitForStatus("stable")).kg).toBe(0.75);
  });
});
