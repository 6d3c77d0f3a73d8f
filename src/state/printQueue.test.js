import { buildMember, buildProduct } from "../../test/builders";
import {
  openTestRegister,
  payCart,
  startRegister,
  waitForWrites,
} from "../../test/openTestRegister";
import {
  buildBluetoothDevice,
  buildLayoutContext,
  listPrintouts,
  waitForState,
} from "../../test/printing";
import { setCartMember } from "./cart";
import { connectDevice } from "./devices";
import { printLabels } from "./labels";
import { retryPrinting } from "./printQueue";
import { openCashDrawer, printRows, printTopUpSlip } from "./receipts";
import { addSelection } from "./scanning";

const product = buildProduct();
const member = buildMember({ balance: 1000 });

let device;

const setUnplugged = (...unpluggedKinds) =>
  device.services.peripherals.state.setState({ unpluggedKinds });

function sellProduct(method) {
  addSelection(device.register, { product });
  setCartMember(device.register, member.id);
  return payCart(device.register, method);
}

async function sellWithoutPrinter() {
  setUnplugged("receipt");
  await sellProduct();
  await waitForState(device.register.printStatus, ({ errors }) => errors.receipt);
  setUnplugged();
}

async function waitForPrintouts() {
  await waitForState(device.register.printQueue, ({ jobs }) => jobs.length === 0);
  return listPrintouts(device.services);
}

function queueLabels(copies) {
  const items = [{ product, variant: product.variants[0], copies }];
  const { formatters } = buildLayoutContext();
  printLabels(device.register, { title: "Labels", items, formatters });
}

beforeEach(async () => {
  device = await openTestRegister({ records: { products: [product], members: [member] } });
  for (const kind of ["receipt", "label"]) {
    await connectDevice(device.register, kind, buildBluetoothDevice(kind));
  }
});

test.each([
  ["cash", true],
  ["card", false],
])("a %s sale opens the drawer: %s", async (method, opensDrawer) => {
  await sellProduct(method);

  const [receipt] = await waitForPrintouts();
  expect(receipt.includes("[drawer]")).toBe(opensDrawer);
});

test("a cash top-up opens the drawer", async () => {
  printTopUpSlip(device.register, { member, topUp: { amount: 500, bonus: 0, method: "cash" } });

  expect(await waitForPrintouts()).toEqual([expect.stringContaining("[drawer]")]);
});

test("opens the drawer without feeding paper", async () => {
  openCashDrawer(device.register);

  expect((await waitForPrintouts()).join().trim()).toBe("[drawer]");
});

test("saves the job in the sale's own write", async () => {
  const setMany = jest.spyOn(device.services.storage, "setMany");

  await sellProduct();

  const writtenKeys = setMany.mock.calls.map(([values]) => Object.keys(values).join());
  expect(writtenKeys.find((keys) => keys.includes("saleCounter"))).toContain("printQueue");
});

test("prints after a restart that came straight after the sale", async () => {
  await sellProduct();

  await startRegister(device);

  expect(await waitForPrintouts()).toEqual([expect.stringContaining("Sale 01-000001")]);
});

test("prints a waiting job after a restart", async () => {
  await sellWithoutPrinter();
  await waitForWrites(device.register);

  await startRegister(device);

  expect(await waitForPrintouts()).toEqual([expect.stringContaining("Sale 01-000001")]);
});

test("a job retried a minute later leaves the drawer shut", async () => {
  await sellWithoutPrinter();
  device.server.clock.time += 60_000;

  retryPrinting(device.register, "receipt");

  expect(await waitForPrintouts()).toEqual([expect.not.stringContaining("[drawer]")]);
});

test("a stuck receipt printer holds up neither a sale nor labels", async () => {
  const { bluetoothManager, peripherals } = device.services;
  setUnplugged("receipt");
  const connecting = new Promise((resolve) => {
    bluetoothManager.connectToDevice = () => new Promise(() => resolve());
  });
  await sellProduct();
  await connecting;

  await sellProduct();
  queueLabels(1);

  const { printouts } = await waitForState(peripherals.state, (state) => state.printouts[0]);
  expect(printouts.map(({ kind }) => kind)).toEqual(["label"]);
});

test("a frozen cart prints once the server has confirmed it", async () => {
  device.server.isReachable = false;
  await sellProduct("balance");
  await startRegister(device);
  expect(listPrintouts(device.services)).toEqual([]);

  device.setOnline(true);
  await device.register.engine.requestSync();

  expect(await waitForPrintouts()).toEqual([expect.stringMatching(/Balance +\$2\.50/)]);
});

test("a sale that the server refuses prints nothing", async () => {
  device.server.findRefusalCode = () => "insufficient_balance";

  await sellProduct("balance");

  expect(await waitForPrintouts()).toEqual([]);
});

test("refuses the 51st waiting job", async () => {
  const queueJob = () => printRows(device.register, { title: "Report", rows: [] });
  setUnplugged("receipt");
  await Promise.all(Array.from({ length: 50 }, queueJob));

  await expect(queueJob()).rejects.toMatchObject({ code: "print_queue_full" });
});

test("refuses more than 1000 labels", () => {
  expect(() => queueLabels(1001)).toThrow("labelCount=1001 exceeds 1000");
});
