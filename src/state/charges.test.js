import { v4 as generateId } from "uuid";

import { buildMember } from "../../test/builders";
import { openTestRegister, startRegister } from "../../test/openTestRegister";
import { AppError } from "../domain/errors";
import { getCart } from "./cart";
import { addTender, chargeCode, discardCart, refreshTender } from "./tenders";
import { resumeTopUp, topUpByCode } from "./topUps";

const member = buildMember();
const answerWith = (status) => jest.fn(async () => ({ status }));
const failWith = (code) => jest.fn().mockRejectedValue(new AppError(code, code));
const openWithPayments = (payments) =>
  openTestRegister({ records: { members: [member] }, services: { payments } });
const buildTopUp = () => ({
  id: generateId(),
  memberId: member.id,
  amount: 5000,
  bonus: 0,
  method: "code",
});

test("keeps earlier tenders when a code is declined", async () => {
  const { register } = await openWithPayments({ charge: answerWith("failed") });
  addTender(register, { method: "cash", amount: 100 });

  await expect(chargeCode(register, 150, "1300")).rejects.toMatchObject({ code: "charge_failed" });

  expect(getCart(register).tenders).toMatchObject([{ method: "cash" }]);
});

test("finds a charge whose reply was lost after a restart", async () => {
  const device = await openWithPayments({ charge: failWith("timeout"), query: answerWith("paid") });
  await chargeCode(device.register, 150, "1300");
  const register = await startRegister(device);

  await refreshTender(register, getCart(register).id, getCart(register).tenders[0]);

  expect(getCart(register).tenders).toMatchObject([{ amount: 150, status: "paid" }]);
});

test("does not charge when the attempt cannot be saved", async () => {
  const { register, services } = await openWithPayments({ charge: answerWith("paid") });
  services.storage.isFull = true;

  await expect(chargeCode(register, 150, "1300")).rejects.toMatchObject({
    code: "storage_write_failed",
  });

  expect(services.payments.charge).not.toHaveBeenCalled();
});

test("cancels the paid charge of a discarded cart", async () => {
  const { register, services } = await openWithPayments({
    charge: answerWith("paid"),
    cancel: answerWith("failed"),
  });
  await chargeCode(register, 150, "1300");
  const cart = getCart(register);

  await discardCart(register, cart);

  expect(services.payments.cancel).toHaveBeenCalledWith(cart.tenders[0].id);
});

test("credits a top-up whose charge was paid while the app was closed", async () => {
  const device = await openWithPayments({ query: answerWith("paid") });
  await new Promise((resolve) => {
    device.services.payments.charge = () => new Promise(() => resolve());
    topUpByCode(device.register, buildTopUp(), "1300");
  });
  const register = await startRegister(device);

  await resumeTopUp(register);

  expect(register.getRecords().members.get(member.id).balance).toBe(5000);
});

test("credits nothing for a declined top-up", async () => {
  const { register } = await openWithPayments({ charge: answerWith("failed") });

  await expect(topUpByCode(register, buildTopUp(), "1300")).rejects.toMatchObject({
    code: "charge_failed",
  });

  expect(register.getRecords().members.get(member.id).balance).toBe(0);
});
