import { screen } from "@testing-library/react-native";

import { buildMember, NOW } from "../../../test/builders";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

function renderMember({ member = buildMember(), records, ...options } = {}) {
  return renderApp({
    path: `member-detail?memberId=${member.id}`,
    records: { members: [member], ...records },
    ...options,
  });
}

async function addMember(phone) {
  await pressButton("New member");
  await fillField("Name", "Ben Foster");
  await fillField("Phone number", phone);
  await pressButton("Save member");
}

test("saves a new member's phone in normalised form", async () => {
  const { server } = await renderApp({ path: "members" });

  await addMember("(415) 555-0199");

  expect(server.listRecords("members")).toMatchObject([{ phone: "+14155550199" }]);
});

test("names the member who already has a phone", async () => {
  await renderApp({ path: "members", records: { members: [buildMember()] } });

  await addMember("415 555 0110");

  expect(screen.getByText("Mei Lin already has this number.")).toBeOnTheScreen();
});

test("starts a new member from a phone that matches nobody", async () => {
  await renderApp({ path: "members", records: { members: [buildMember()] } });
  await fillField("Name or phone", "4155550199");

  await pressButton("Add as a new member");

  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("4155550199");
});

test("filters to the birthdays of this month", async () => {
  const members = [
    buildMember({ name: "Member A", birthday: "1990-01-20" }),
    buildMember({ name: "Member B", birthday: "1990-02-20" }),
  ];
  await renderApp({ path: "members", records: { members } });

  await pressButton("Birthdays this month", "radio");

  expect(screen.getByText(/^Member [AB]/)).toHaveTextContent("Member A");
});

test("shows the spend that reaches the next level", async () => {
  const memberLevels = [{ id: "gold", name: "Gold", minSpend: 50_000, discountPct: 5 }];

  await renderMember({ member: buildMember({ lifetimeSpend: 42_000 }), records: { memberLevels } });

  expect(await screen.findByText("$80.00 more to reach Gold")).toBeOnTheScreen();
});

test("adds the bonus of a tier to an offline top-up", async () => {
  const { setOnline } = await renderMember({
    store: { topUpRules: [{ amount: 50_000, bonus: 5000 }] },
  });
  await setOnline(false);

  await pressButton("Top up");
  await pressButton("$500.00 + $50.00 free", "radio");
  await pressButton(/^Take payment/);
  await pressButton("Done");

  expect(screen.getByText("$550.00")).toBeOnTheScreen();
});

test("pays out only the paid part of a balance", async () => {
  const { server } = await renderMember({
    member: buildMember({ balance: 44_000, bonusBalance: 4000 }),
  });

  await pressButton("Pay out the balance");
  await pressButton("Pay out $400.00");

  expect(server.appliedOperations).toMatchObject([
    { type: "member.payOut", payload: { amount: 40_000 } },
  ]);
});

test("disables deletion while a member has a balance", async () => {
  await renderMember({ member: buildMember({ balance: 1 }) });

  expect(await screen.findByRole("button", { name: /Delete member/ })).toBeDisabled();
});

test("hides deletion from a cashier", async () => {
  await renderMember({ role: "cashier" });
  await screen.findByText("No purchases yet");

  expect(screen.queryByRole("button", { name: /Delete member/ })).toBeNull();
});

test("says why a spent top-up cannot be reversed", async () => {
  const listBalanceTxns = async () => [
    { id: "txn", kind: "topup", amount: 5000, refId: "top-up", occurredAt: NOW },
  ];
  const { server } = await renderMember({ api: { members: { listBalanceTxns } } });
  server.findRefusalCode = () => "top_up_spent";
  await pressButton("Balance", "radio");

  await pressButton("Reverse top-up");
  await pressButton("Reverse top-up");

  expect(await screen.findByText(/Part of this top-up has been spent/)).toBeOnTheScreen();
});

test("creates a member level", async () => {
  const { server } = await renderApp({ path: "loyalty-settings" });

  await pressButton("Add a level");
  await fillField("Name", "Gold");
  await fillField("Total spent from", "500");
  await fillField("Percent off", "5");
  await pressButton("Save level");

  expect(server.listRecords("memberLevels")).toMatchObject([
    { name: "Gold", minSpend: 50_000, discountPct: 5 },
  ]);
});
