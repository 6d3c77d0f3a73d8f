import { act, screen } from "@testing-library/react-native";

import { buildMember, buildProduct } from "../../../test/builders";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { AppError } from "../../domain/errors";

// FlatList renders in timed batches, which would update state outside `act`.
jest.mock("react-native/Libraries/Lists/FlatList", () =>
  jest.requireActual("../../../test/PlainList"),
);

const getStaffId = (server) => server.listRecords("staffMembers")[0].id;

async function sendText(text) {
  await fillField("Write a message", text);
  await pressButton("Send");
}

function receiveMessage(server, fields) {
  const page = server.support.addMessage(getStaffId(server), { agentName: "Priya", ...fields });
  return act(async () => server.emitSocketEvent("support_changed", page));
}

test("ticks the product step when the store has a product", async () => {
  await renderApp({ path: "help", records: { products: [buildProduct()] } });

  expect(await screen.findByLabelText("Add your first product: done")).toBeOnTheScreen();
});

test("collapses the checklist once the remaining steps are skipped", async () => {
  await renderApp({ path: "help", records: { products: [buildProduct()] } });

  await pressButton("Skip: I have no printer");
  await pressButton("Skip: I have no scale");

  expect(screen.getByRole("button", { name: /Your shop is ready/ })).toBeCollapsed();
});

test("sends a cashier to Checkout for the first product", async () => {
  await renderApp({ path: "help", role: "cashier" });

  await pressButton("Set up: Add your first product");

  expect(await screen.findByRole("heading", { name: "Checkout" })).toBeOnTheScreen();
});

test("opens the guide suggested for the draft while offline", async () => {
  const { setOnline } = await renderApp({ path: "help" });
  await setOnline(false);
  await fillField("Write a message", "My labels come out blank");

  await pressButton("Suggested guide: Fix blank labels");

  expect(await screen.findByText(/Scratch a label/)).toBeOnTheScreen();
});

test("states the limit of an oversized message and keeps it", async () => {
  await renderApp({ path: "help" });

  await sendText("x".repeat(4001));

  expect(screen.getByText(/4001 characters, and the limit is 4000/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Write a message")).toHaveDisplayValue("x".repeat(4001));
});

test("sends a failed message on Retry", async () => {
  const { services } = await renderApp({ path: "help" });
  const refusal = new AppError("unknown", "message is refused", { status: 422 });
  jest.spyOn(services.api.support, "sendMessage").mockRejectedValueOnce(refusal);
  await sendText("Hello");
  await screen.findByText("Not sent");

  await pressButton("Retry");

  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
});

test("replaces the typing indicator with the reply", async () => {
  const { server } = await renderApp({ path: "help" });
  await sendText("Hello");
  await act(async () => server.emitSocketEvent("support_typing"));
  await screen.findByText("Awning support is typing");

  await receiveMessage(server, { text: "Hi" });

  expect(screen.queryByText("Awning support is typing")).toBeNull();
});

test("hides an agent's button for a screen that the role may not open", async () => {
  const { server } = await renderApp({ path: "help", role: "cashier" });

  await receiveMessage(server, { screenId: "importProducts" });

  expect(screen.queryByRole("button", { name: "Import products" })).toBeNull();
  expect(screen.getByText(/a button you can't open here/)).toBeOnTheScreen();
});

test("opens the chat from the notice of a reply", async () => {
  const { server } = await renderApp();
  await receiveMessage(server, { text: "Try label mode" });

  await pressButton("View");

  expect(await screen.findByText("Try label mode")).toBeOnTheScreen();
});

test("attaches device details that hold no member data", async () => {
  const member = buildMember({ name: "Mei Lin", phone: "+14155550110" });
  const { server } = await renderApp({ path: "help", records: { members: [member] } });
  await pressButton("Attach device details");
  await pressButton("Attach to message");

  await pressButton("Send");

  const notSetUp = { status: "notSetUp", settings: "" };
  expect(server.support.getThread(getStaffId(server)).messages[0].deviceDetails).toEqual({
    appVersion: expect.any(String),
    system: expect.any(String),
    language: "en",
    registerNumber: 1,
    isOnline: true,
    minutesSinceSync: 0,
    unsyncedCount: 0,
    rejectedCount: 0,
    receiptPrinter: notSetUp,
    labelPrinter: notSetUp,
    scale: notSetUp,
    errorCodes: [],
  });
});
