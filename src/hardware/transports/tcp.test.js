import { randomBytes } from "node:crypto";
import { once } from "node:events";
import net from "node:net";
import { buffer } from "node:stream/consumers";

import { waitForState } from "../../../test/printing";
import { createHardwareServices } from "../createHardwareServices";
import { createTcpTransport } from "./tcp";

let server;
let device;
let hardware;

async function acceptSocket() {
  return (await once(server, "connection"))[0];
}

beforeEach(async () => {
  server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  device = { transport: "tcp", address: "127.0.0.1", port: server.address().port };
  hardware = createHardwareServices({ tcp: createTcpTransport(net, { timeoutMs: 1000 }) }, Date);
  hardware.printer.setDevices({ receipt: device });
});

afterEach(() => {
  hardware.scale.setDevice(null);
  server.close();
});

test("delivers a long job whole and then closes the socket", async () => {
  const bytes = randomBytes(100_000);
  const receiving = acceptSocket().then(buffer);

  await hardware.printer.print("receipt", bytes);

  expect(bytes.equals(await receiving)).toBe(true);
});

test("reports a printer that refuses the connection", async () => {
  await once(server.close(), "close");

  await expect(hardware.printer.print("receipt", Buffer.from("x"))).rejects.toMatchObject({
    code: "network_device_unreachable",
  });
});

test.each([
  ["drops the connection", (socket) => socket.once("data", () => socket.resetAndDestroy())],
  ["stops reading", (socket) => socket.pause()],
])("reports a printer that %s during a job", async (_title, handleSocket) => {
  const accepting = acceptSocket().then(handleSocket);

  const printing = hardware.printer.print("receipt", Buffer.alloc(50_000_000));

  await expect(printing).rejects.toMatchObject({ code: "connection_lost" });
  (await accepting).destroy();
});

test("reads a scale", async () => {
  acceptSocket().then((socket) => socket.resume().write("ST,GS,+  0.750kg\r\n"));

  hardware.scale.setDevice({ ...device, protocol: "continuous" });
  await waitForState(hardware.scale.state, ({ status }) => status === "stable");

  expect(hardware.scale.read()).toBe(0.75);
});
