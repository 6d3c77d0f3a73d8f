import { act, fireEvent, screen } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { buildMember, buildProduct } from "../../../../test/builders";
import { fillField, pressButton, renderApp } from "../../../../test/renderApp";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));

const BARCODE = "725272730706";

async function openPayment({ price = 2660, member, ...options } = {}) {
  const app = await renderApp({
    records: { products: [buildProduct({ price })], members: member ? [member] : [] },
    ...options,
  });
  await app.scanCode(BARCODE);
  if (member) {
    await pressButton("Add member");
    await pressButton(/Mei Lin/);
  }
  await pressButton(/^Pay/);
  return app;
}

const listPayments = (server) =>
  server.listRecords("sales")[0].payments.map(({ method, amount }) => [method, amount]);

test("shows the change for a quick amount", async () => {
  await openPayment();

  await pressButton("$30");
  await pressButton("Complete sale");

  expect(await screen.findByText("$3.40")).toBeOnTheScreen();
});

test("enters keypad digits as minor units", async () => {
  await openPayment();

  for (const key of ["5", "0", "00"]) await pressButton(key);

  expect(screen.getByLabelText("Received")).toHaveDisplayValue("50.00");
});

test("takes 1,99 as full payment in a decimal-comma store", async () => {
  await openPayment({ price: 199, store: { country: "DE", currency: "EUR" } });

  await fillField("Received", "1,99");
  await pressButton("Complete sale");

  expect(await screen.findByText("Paid in full")).toBeOnTheScreen();
});

test("records one sale for a double tap", async () => {
  const { server } = await openPayment();
  const button = screen.getByRole("button", { name: "Complete sale" });

  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

  expect(server.appliedOperations).toHaveLength(1);
});

test("keeps the sale payable when the disk is full", async () => {
  const { services } = await openPayment();
  services.storage.isFull = true;

  await pressButton("Complete sale");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save on this device/);
  expect(screen.getByRole("button", { name: "Complete sale" })).toBeEnabled();
});

test("splits a sale between card and cash", async () => {
  const { server } = await openPayment();

  await pressButton("Card", "radio");
  await pressButton("Split");
  await pressButton("Take $13.30");
  await pressButton("Complete sale");

  expect(listPayments(server)).toEqual([
    ["card", 1330],
    ["cash", 1330],
  ]);
});

test("takes a small balance as a part payment", async () => {
  const { server } = await openPayment({ member: buildMember({ balance: 1000 }) });

  await pressButton("Balance", "radio");
  await pressButton("Take $10.00");
  await pressButton("Complete sale");

  expect(listPayments(server)).toEqual([
    ["balance", 1000],
    ["cash", 1660],
  ]);
});

test("redeems only the points that the sale needs", async () => {
  const { server } = await openPayment({ price: 500, member: buildMember({ points: 1240 }) });

  await pressButton(/^Use points/, "switch");
  await pressButton("Complete sale");

  expect(server.listRecords("sales")).toMatchObject([{ total: 0, pointsRedeemed: 500 }]);
});

test("completes the sale once a pending code payment is paid", async () => {
  const payments = {
    charge: async () => ({ status: "pending" }),
    query: async () => ({ status: "paid" }),
  };
  const { server, scanCode } = await openPayment({ services: { payments } });

  await pressButton("Scan code", "radio");
  await scanCode("130000000000000002");
  await screen.findByText("Paid in full");

  expect(listPayments(server)).toEqual([["code", 2660]]);
});

test("disables code payments while offline", async () => {
  const { setOnline } = await openPayment();

  await setOnline(false);

  expect(screen.getByRole("radio", { name: /Scan code/ })).toBeDisabled();
});

test("starts the next sale with a scan on the completed screen", async () => {
  const { scanCode } = await openPayment();
  await pressButton("Complete sale");
  await screen.findByText("Paid in full");

  await scanCode(BARCODE);

  expect(screen.getByRole("button", { name: /^Pay/ })).toHaveTextContent(/\$26\.60/);
});

test("lets a part-paid sale drop its points when the connection is lost", async () => {
  const { setOnline } = await openPayment({ price: 1000, member: buildMember({ points: 200 }) });
  await pressButton(/^Use points/, "switch");
  for (const name of ["Split", "Take $4.00"]) await pressButton(name);
  await setOnline(false);

  await pressButton(/^Use points/, "switch");

  expect(screen.getByLabelText("Received")).toHaveDisplayValue("6.00");
});

test("asks for the full amount again after a part payment is removed", async () => {
  await openPayment();
  for (const name of ["Split", "Take $13.30"]) await pressButton(name);

  for (const name of [/Remove this payment/, "Remove"]) await pressButton(name);

  expect(screen.getByLabelText("Received")).toHaveDisplayValue("26.60");
});

test("lists a part payment under the cart", async () => {
  await openPayment();

  for (const name of ["Split", "Take $13.30", "Back"]) await pressButton(name);

  expect(screen.getByText("−$13.30")).toBeOnTheScreen();
});

test("stays on code payment after a declined code", async () => {
  const payments = {
    charge: async () => ({ status: "pending" }),
    query: async () => ({ status: "failed" }),
  };
  const { scanCode } = await openPayment({ services: { payments } });
  await pressButton("Scan code", "radio");

  await scanCode("130000000000000001");

  expect(await screen.findByRole("radio", { name: "Scan code" })).toBeChecked();
});

test("holds one wake lock on the completed screen", async () => {
  [activateKeepAwakeAsync, deactivateKeepAwake].forEach((mock) => mock.mockClear());
  await openPayment();

  await pressButton("Complete sale");

  expect(activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length).toBe(1);
});
