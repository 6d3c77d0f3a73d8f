import {
  buildMember,
  buildProduct,
  buildSale,
  buildSalePayload,
  buildStockLevel,
  NOW,
} from "../../test/builders";
import { createDevice, createServer, signInDevice } from "../../test/device";
import { openTestRegister, startRegister } from "../../test/openTestRegister";
import { AppError } from "../domain/errors";
import { enqueueOperation, enqueueOperations, submitOperation } from "../state/operations";
import { signOut } from "../state/signOut";

const product = buildProduct();
const networkError = new AppError("network_error", "connection reset");

const getStock = (register) => register.getRecords().stockLevels.get(product.variants[0].id).qty;
const getOutbox = (register) => register.data.getState().outbox;
const queueSale = (register) =>
  enqueueOperation(register, "sale.create", buildSalePayload(product));

async function openOfflineDevice(options) {
  const device = await openTestRegister({
    records: { products: [product], stockLevels: [buildStockLevel(product, 10)] },
    ...options,
  });
  device.setOnline(false);
  return device;
}

function reconnect(device) {
  device.server.isReachable = true;
  return device.register.engine.requestSync();
}

test("shows the effect of a queued sale after a restart", async () => {
  const device = await openOfflineDevice();
  await queueSale(device.register);

  expect(getStock(await startRegister(device))).toBe(9);
});

test("counts a sale once after the server confirms it", async () => {
  const device = await openOfflineDevice();
  await queueSale(device.register);

  await reconnect(device);

  expect([getStock(device.register), getOutbox(device.register)]).toEqual([9, []]);
});

test("keeps a pushed operation until the following pull succeeds", async () => {
  const device = await openOfflineDevice();
  await queueSale(device.register);
  jest.spyOn(device.services.api.sync, "pullChanges").mockRejectedValue(networkError);

  await reconnect(device);

  expect([getStock(device.register), getOutbox(device.register).length]).toEqual([9, 1]);
});

test("does not push an answered operation again after a failed pull", async () => {
  const device = await openOfflineDevice();
  await queueSale(device.register);
  await device.register.engine.requestSync();
  jest.spyOn(device.services.api.sync, "pullChanges").mockRejectedValueOnce(networkError);
  const push = jest.spyOn(device.services.api.sync, "pushOperations");

  await reconnect(device);
  await reconnect(device);

  expect([push.mock.calls.length, getOutbox(device.register)]).toEqual([1, []]);
});

describe("an invalid member edit queued ahead of three sales", () => {
  async function syncBacklog() {
    const device = await openOfflineDevice();
    device.server.findRefusalCode = ({ type }) => type === "member.save" && "phone_in_use";
    await enqueueOperation(device.register, "member.save", buildMember());
    for (let count = 0; count < 3; count += 1) await queueSale(device.register);
    await reconnect(device);
    return device;
  }

  test("does not block the sales", async () => {
    expect((await syncBacklog()).server.listRecords("sales")).toHaveLength(3);
  });

  test("loses its effect", async () => {
    expect((await syncBacklog()).register.getRecords().members.size).toBe(0);
  });

  test("is kept for the user across a restart", async () => {
    const register = await startRegister(await syncBacklog());

    expect([...register.data.getState().rejections.values()]).toMatchObject([
      { error: { code: "phone_in_use" } },
    ]);
  });
});

test("pushes a long backlog in batches of 200", async () => {
  const device = await openOfflineDevice();
  const drafts = Array.from({ length: 450 }, () => ({
    type: "sale.create",
    payload: buildSalePayload(product),
  }));
  await enqueueOperations(device.register, drafts);
  await device.register.engine.requestSync();
  const push = jest.spyOn(device.services.api.sync, "pushOperations");

  await reconnect(device);

  expect(push.mock.calls.map(([body]) => body.operations.length)).toEqual([200, 200, 50]);
});

test("stamps operations with the server's time when the device clock is wrong", async () => {
  const { register } = await openOfflineDevice({ services: { clock: { now: () => 0 } } });

  await queueSale(register);

  expect(getOutbox(register)[0].occurredAt).toBe(NOW);
});

test("keeps operation times increasing when the clock is set back", async () => {
  const { register, server } = await openOfflineDevice();
  await queueSale(register);
  server.clock.time -= 3_600_000;

  await queueSale(register);

  expect(getOutbox(register)[1].occurredAt).toBe("2027-01-15T12:00:00.001Z");
});

describe("after a sale made with the clock a year ahead", () => {
  async function syncSaleFromNextYear() {
    const clock = { now: jest.fn(() => Date.parse(NOW)) };
    const device = await openOfflineDevice({ services: { clock } });
    clock.now.mockReturnValueOnce(Date.parse("2028-01-15T12:00:00Z"));
    await queueSale(device.register);
    await reconnect(device);
    device.setOnline(false);
    return device.register;
  }

  test("stamps the next sale with the present time", async () => {
    const register = await syncSaleFromNextYear();

    await queueSale(register);

    expect(getOutbox(register)[0].occurredAt).toBe("2027-01-15T12:00:00.001Z");
  });

  test("keeps that sale for a replay at the time that the server gave it", async () => {
    const { storage } = await syncSaleFromNextYear();

    const shards = await storage.readValues(await storage.listKeys("acknowledged/"));

    expect(shards).toMatchObject([[{ occurredAt: NOW }]]);
  });
});

test("syncs the outbox of an expired session after the next sign-in", async () => {
  const device = await openOfflineDevice();
  await queueSale(device.register);
  device.server.revokeTokens();
  await reconnect(device);

  await signInDevice(device);
  await startRegister(device);

  expect(device.server.listRecords("sales")).toHaveLength(1);
});

test("pushes a colleague's sale when the colleague's token is revoked", async () => {
  const device = await openOfflineDevice();
  await queueSale(device.register);
  device.register.closeRegister();
  device.server.revokeTokens();
  device.setOnline(true);

  await signInDevice(device, "cashier", "+12025550102");
  await startRegister(device);

  expect(device.server.listRecords("sales")).toHaveLength(1);
});

test("pushes acknowledged sales again after the server's epoch changes", async () => {
  const device = await openOfflineDevice();
  await queueSale(device.register);
  await reconnect(device);
  const push = jest.spyOn(device.services.api.sync, "pushOperations");
  jest
    .spyOn(device.services.api.sync, "pullChanges")
    .mockRejectedValueOnce(new AppError("epoch_changed", "restored"));

  await device.register.engine.requestSync();

  expect(push.mock.lastCall[0]).toMatchObject({
    cursor: "",
    operations: [{ type: "sale.create" }],
  });
});

describe("after a restore, with history not loaded", () => {
  const sale = buildSale(product);

  /** Returns the device's stored sales once it has synced with a server that has `sales`. */
  async function restoreServer(sales) {
    const device = await openTestRegister({ records: { sales: [sale] } });
    const { sync } = device.services.api;
    const { pullChanges } = sync;
    jest
      .spyOn(sync, "pullChanges")
      .mockRejectedValueOnce(new AppError("epoch_changed", "restored"))
      .mockImplementationOnce(async (...args) => {
        const page = await pullChanges(...args);
        return { ...page, records: { ...page.records, sales } };
      });
    const { engine, storage } = device.register;
    await engine.requestSync();
    return (await storage.readValues(await storage.listKeys("sales/"))).flat();
  }

  test("removes a sale that the server no longer has", async () => {
    expect(await restoreServer([])).toEqual([]);
  });

  test("replaces a sale whose time has moved to another hour", async () => {
    const movedSale = { ...sale, createdAt: new Date(Date.parse(NOW) - 1).toISOString() };

    expect(await restoreServer([movedSale])).toEqual([movedSale]);
  });
});

test("resumes an interrupted first download at its last page", async () => {
  const device = createDevice(createServer());
  await signInDevice(device);
  const firstPage = {
    records: {},
    deletedIds: {},
    cursor: "1",
    remainingCount: 1,
    serverTime: NOW,
  };
  const pull = jest
    .spyOn(device.services.api.sync, "pullChanges")
    .mockResolvedValueOnce(firstPage)
    .mockRejectedValue(networkError);
  await startRegister(device);
  pull.mockClear();

  await startRegister(device);

  expect(pull.mock.calls[0][0]).toBe("1");
});

test("erases a deleted member's phone from the device", async () => {
  const { register, services } = await openTestRegister();
  const member = buildMember({ phone: "+14155550110" });
  await submitOperation(register, "member.save", member);

  await submitOperation(register, "member.delete", { id: member.id });

  expect([...services.storage.values.values()].join()).not.toContain("4155550110");
});

test("refuses to sign out with an unsynced sale", async () => {
  const { register } = await openOfflineDevice();
  await queueSale(register);

  await expect(signOut(register)).rejects.toMatchObject({ code: "unsynced_changes" });
});

test("erases the store from the device on sign-out", async () => {
  const { register } = await openOfflineDevice();

  await signOut(register);

  expect(await register.storage.listKeys()).toEqual([]);
});
