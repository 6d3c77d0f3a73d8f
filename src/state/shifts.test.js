import { buildProduct, buildSalePayload } from "../../test/builders";
import { openTestRegister, startRegister } from "../../test/openTestRegister";
import { calculateExpectedCash, compareCash, summarizeSales } from "../domain/shifts";
import { enqueueOperation } from "./operations";
import { closeShift } from "./shifts";

const DAY_MS = 24 * 60 * 60 * 1000;
const PRODUCT = buildProduct({ price: 74_900 });

const listShifts = (register) => [...register.getRecords().shifts.values()];

async function openOfflineShift(openingFloat) {
  const device = await openTestRegister({ records: { products: [PRODUCT] } });
  device.setOnline(false);
  await enqueueOperation(device.register, "shift.open", { openingFloat });
  return device;
}

function sellProduct(register, fields) {
  return enqueueOperation(register, "sale.create", { ...buildSalePayload(PRODUCT), ...fields });
}

function closeFirstShift(register, countedCash = 0) {
  return closeShift(register, listShifts(register)[0], { countedCash, note: "" });
}

test("expects the float plus cash sales net of change", async () => {
  const { register } = await openOfflineShift(50_000);

  await sellProduct(register, { change: 25_100 });

  expect(listShifts(register).map(calculateExpectedCash)).toEqual([124_900]);
});

test("keeps a short close across an offline restart", async () => {
  const device = await openOfflineShift(20_000);
  await closeFirstShift(device.register, 19_500);

  const [shift] = listShifts(await startRegister(device));

  expect(compareCash(shift)).toEqual({ status: "short", amount: 500 });
});

test("opens the next shift with the first sale after a close", async () => {
  const { register } = await openOfflineShift(20_000);
  await closeFirstShift(register);

  await sellProduct(register);

  expect(listShifts(register).map(calculateExpectedCash)).toEqual([20_000, 74_900]);
});

test("sends no sales summary for a shift older than the local history", async () => {
  const { register, server } = await openOfflineShift(0);
  server.clock.time += 15 * DAY_MS;

  await closeFirstShift(register);

  expect(listShifts(register)[0].salesSummary).toBeNull();
});

test("nets a shift's tenders without voided refunds or other shifts", () => {
  const buildRecord = (method, amount, fields) => ({
    shiftId: "current",
    payments: [{ method, amount }],
    cashRounding: 0,
    ...fields,
  });
  const sales = [
    buildRecord("card", 900),
    buildRecord("cash", 502, { cashRounding: -2 }),
    buildRecord("cash", 70, { shiftId: "previous" }),
  ];
  const refunds = [buildRecord("card", 100), buildRecord("card", 30, { status: "voided" })];

  expect(summarizeSales({ id: "current" }, { sales, refunds })).toEqual({
    saleCount: 2,
    refundCount: 1,
    tenderTotals: { card: 800, cash: 500 },
  });
});
