import { act, screen } from "@testing-library/react-native";

import { buildProduct } from "../../../test/builders";
import { createDevice, createServer, signInDevice } from "../../../test/device";
import { fillField, pressButton, renderApp, renderDevice } from "../../../test/renderApp";
import { AppError } from "../../domain/errors";
import { createPinStorage } from "../../storage/pins";

const OWNER_PIN = "2468";

async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}

/** A cashier uses an offline device on which the owner has set a PIN. */
async function renderSharedDevice(path) {
  const device = createDevice(createServer({ records: { products: [buildProduct()] } }));
  const { tokenStorage, clock } = device.services;
  await signInDevice(device, "owner");
  const ownerId = device.server.listRecords("staffMembers")[0].id;
  await createPinStorage(tokenStorage, clock).savePin(ownerId, OWNER_PIN);
  await signInDevice(device, "cashier", "+12025550102");
  await renderDevice(device, path);
  await act(async () => device.setOnline(false));
  return { ...device, ownerId };
}

describe("a cashier's discount above the limit", () => {
  async function requestApproval() {
    const device = await renderSharedDevice();
    await act(async () => device.services.scanner.emitScan("725272730706"));
    await pressButton("Discount");
    await fillField("Percent off", "50");
    for (const name of ["Apply discount", /^Pay/]) await pressButton(name);
    return device;
  }

  test("is refused with a wrong PIN", async () => {
    await requestApproval();

    await enterPin("1111");

    expect(screen.getByText("Wrong PIN. Try again.")).toBeOnTheScreen();
  });

  test("is sold offline under the approving owner's id", async () => {
    const { server, ownerId, setOnline } = await requestApproval();

    await enterPin(OWNER_PIN);
    await pressButton("Complete sale");
    await act(async () => setOnline(true));

    expect(server.listRecords("sales")).toMatchObject([{ total: 125, approvedBy: ownerId }]);
  });
});

test("switches to the owner's screens by PIN while offline", async () => {
  await renderSharedDevice("switch-staff");
  await pressButton(/Owner/);

  for (const pin of ["1357", "1357", OWNER_PIN]) await enterPin(pin);
  await pressButton("Menu");

  expect(screen.getByRole("button", { name: "Promotions" })).toBeOnTheScreen();
});

test("names the current staff member in the header of a shared device", async () => {
  await renderSharedDevice();

  expect(screen.getByText("Sam Patel · Corner Shop")).toBeOnTheScreen();
});

describe("the staff screen", () => {
  const owner = { id: "owner", name: "Alex", role: "owner", active: true, phone: "+12025550101" };
  const getTeam = async () => ({ staffMembers: [owner], invitations: [], registers: [] });

  test("invites a phone with a role", async () => {
    const inviteStaffMember = jest.fn();
    await renderApp({ path: "staff", api: { staff: { getTeam, inviteStaffMember } } });

    await pressButton("Invite staff");
    await fillField("Name", "Jo");
    await fillField("Phone number", "202 555 0103");
    await pressButton("Stock clerk", "radio");
    await pressButton("Add invitation");

    expect(inviteStaffMember).toHaveBeenCalledWith({
      name: "Jo",
      phone: "+12025550103",
      role: "clerk",
    });
  });

  test("explains why the last owner keeps the role", async () => {
    const updateStaffMember = jest.fn().mockRejectedValue(new AppError("last_owner", "last owner"));
    await renderApp({ path: "staff", api: { staff: { getTeam, updateStaffMember } } });

    await pressButton(/Alex/);
    await pressButton("Cashier", "radio");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/needs at least one owner/);
  });
});
