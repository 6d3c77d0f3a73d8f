import { screen } from "@testing-library/react-native";

import { buildProduct } from "../../../test/builders";
import { createDevice, createServer, PHONE } from "../../../test/device";
import { fillField, pressButton, renderApp, renderDevice } from "../../../test/renderApp";

async function requestCode({ phone = "202 555 0101", isOnline = true, store } = {}) {
  const device = createDevice(createServer({ store }));
  device.setOnline(isOnline);
  await renderDevice(device);
  await fillField("Phone number", phone);
  await pressButton("Send code");
  return device.server;
}

test("explains a malformed phone", async () => {
  await requestCode({ phone: "555" });

  expect(screen.getByText("Enter a full phone number.")).toBeOnTheScreen();
});

test("shows a banner when the server is unreachable", async () => {
  await requestCode({ isOnline: false });

  expect(screen.getByText(/Can't reach Awning/)).toBeOnTheScreen();
});

test("offers to resend after 30 seconds", async () => {
  const server = await requestCode();

  server.clock.time += 30_000;

  expect(await screen.findByRole("button", { name: "Resend code" })).toBeEnabled();
});

test("refuses a code after five minutes", async () => {
  const server = await requestCode();
  server.clock.time += 5 * 60_000;

  await fillField("Six-digit code", server.readCode(PHONE));

  expect(screen.getByText("That code is wrong or has expired.")).toBeOnTheScreen();
});

test("reports the lock after five wrong codes", async () => {
  const server = await requestCode();
  const wrongCodes = [..."1234567"]
    .map((digit) => digit.repeat(6))
    .filter((code) => code !== server.readCode(PHONE));

  for (const code of wrongCodes) await fillField("Six-digit code", code);

  expect(screen.getByText(/Try again in 10 min/)).toBeOnTheScreen();
});

describe("a new account", () => {
  async function createBakery() {
    const server = await requestCode({ store: { isSetUp: false, name: "" } });
    await fillField("Six-digit code", server.readCode(PHONE));
    await fillField("Shop name", "Rise");
    await fillField("Monthly fixed cost", "10000");
    await pressButton("What do you sell?");
    await pressButton("Bakery", "radio");
    await pressButton("Create store");
    await screen.findByText("Scan to add first product");
    return server;
  }

  test("saves its store with the device's time zone", async () => {
    const server = await createBakery();

    expect(server.listRecords("stores")).toMatchObject([
      { name: "Rise", monthlyFixedCost: 1_000_000, timeZone: "America/Chicago" },
    ]);
  });

  test("gets the starter categories of its niche", async () => {
    const server = await createBakery();

    expect(server.listRecords("categories").map(({ name }) => name)).toEqual([
      "Bread",
      "Cakes and sweets",
      "Drinks",
    ]);
  });
});

test("returns to sign-in with an explanation when the token has expired", async () => {
  const { server } = await renderApp({ path: "sync" });
  server.revokeTokens();

  await pressButton("Sync now");

  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
});

test("opens Products for a clerk", async () => {
  await renderApp({ role: "clerk", records: { products: [buildProduct()] } });

  expect(screen.getByRole("heading", { name: "Products" })).toBeOnTheScreen();
});
