import { buildMember, buildProduct, buildPromotion } from "../../test/builders";
import {
  getTotals,
  openTestRegister,
  payCart,
  startRegister,
  waitForWrites,
} from "../../test/openTestRegister";
import { getCart, setCartMember, switchCart, updateCartLine } from "./cart";
import { SALE_COUNTER_KEY } from "./completeSale";
import { addSelection } from "./scanning";

const product = buildProduct({ price: 50 });
const member = buildMember({ balance: 1000 });

async function openWithCart(options) {
  const device = await openTestRegister({
    records: { products: [product], members: [member] },
    ...options,
  });
  addSelection(device.register, { product });
  await waitForWrites(device.register);
  return device;
}

const listSales = (register) => [...register.getRecords().sales.values()];

test("keeps the cart across a restart", async () => {
  const register = await startRegister(await openWithCart());

  expect(getTotals(register).total).toBe(50);
});

test("sells a held cart at its new quantity after a restart", async () => {
  const device = await openWithCart();
  switchCart(device.register);
  await waitForWrites(device.register);
  const register = await startRegister(device);

  switchCart(register, register.cart.getState().heldCarts[0]);
  updateCartLine(register, getCart(register).lines[0].id, { qty: 2 });
  await payCart(register);

  expect(listSales(register)).toMatchObject([{ total: 100, lines: [{ amount: 100 }] }]);
});

test.each([
  ["2027-01-15T12:00:00Z", 50],
  ["2027-01-15T19:00:00Z", 25],
])("prices an evening markdown at %s as %i", async (time, expected) => {
  const promotion = buildPromotion({
    type: "timed_discount",
    params: { discountPct: 50 },
    productIds: [product.id],
    startsAt: "2027-01-01T18:00:00.000Z",
    isDaily: true,
  });
  const { register, server } = await openWithCart({
    records: { products: [product], promotions: [promotion] },
  });

  server.clock.time = Date.parse(time);

  expect(getTotals(register).total).toBe(expected);
});

test("refuses a quantity above 99,999", async () => {
  const { register } = await openWithCart();

  expect(() => updateCartLine(register, getCart(register).lines[0].id, { qty: 100_000 })).toThrow(
    "qty exceeds 99999",
  );
});

test("records one sale for two simultaneous completions", async () => {
  const { register } = await openWithCart();

  await Promise.all([payCart(register), payCart(register)]);

  expect(await register.storage.readValue(SALE_COUNTER_KEY)).toBe(1);
});

test("does not bring a sold cart back after a restart", async () => {
  const device = await openWithCart();
  await payCart(device.register);

  expect(getCart(await startRegister(device)).lines).toEqual([]);
});

test("numbers the 101st sales of two registers differently", async () => {
  const firstDevice = await openWithCart();
  const secondDevice = await openWithCart({ server: firstDevice.server });
  firstDevice.setOnline(false);

  const numbers = [];
  for (const { register } of [firstDevice, secondDevice]) {
    await register.storage.writeValues({ [SALE_COUNTER_KEY]: 100 });
    await payCart(register);
    numbers.push(listSales(register)[0].number);
  }

  expect(numbers).toEqual(["01-000101", "02-000101"]);
});

describe("a balance payment that gets no answer", () => {
  async function payWithoutAnswer() {
    const device = await openWithCart();
    setCartMember(device.register, member.id);
    device.server.isReachable = false;
    await payCart(device.register, "balance");
    await device.register.engine.requestSync();
    device.server.isReachable = true;
    return device;
  }

  test("cannot be paid a second time", async () => {
    const { register } = await payWithoutAnswer();

    await expect(payCart(register)).rejects.toMatchObject({ code: "cart_frozen" });
  });

  test("completes after a restart", async () => {
    const device = await payWithoutAnswer();

    const register = await startRegister(device);

    expect([device.server.listRecords("sales").length, getCart(register).lines]).toEqual([1, []]);
  });

  test("gives the cart back when the server refuses it", async () => {
    const device = await payWithoutAnswer();
    device.server.findRefusalCode = () => "insufficient_balance";

    const register = await startRegister(device);

    expect(getCart(register)).toMatchObject({ pendingOperationId: null, lines: [{ qty: 1 }] });
  });
});
