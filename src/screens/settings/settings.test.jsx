import { screen } from "@testing-library/react-native";

import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { i18n } from "../../i18n";
import { SECTIONS } from "./Settings/sections";

test("has a hint for every link", () => {
  const routeNames = Object.values(SECTIONS)
    .flat()
    .map((link) => link.routeName);

  expect(routeNames.filter((name) => !i18n.exists(`settings.hints.${name}`))).toEqual([]);
});

test.each([
  ["loyalty-settings", "Points earned per $1 spent", "2", { pointsPerCurrencyUnit: 2 }],
  ["payment-settings", "Payment fee", "0.38", { feeRate: 0.0038 }],
])("sends only the edited field from %s", async (path, label, text, expected) => {
  const { server } = await renderApp({ path });

  await fillField(label, text);
  await pressButton("Save");

  expect(server.appliedOperations[0].payload).toEqual(expected);
});

test("saves the receipt footer", async () => {
  const { server } = await renderApp({ path: "store-details" });

  await fillField("Bottom of the receipt", "See you soon");
  await pressButton("Save");

  expect(server.appliedOperations[0].payload).toEqual({ receiptFooter: "See you soon" });
});

test("hides the store's settings from a cashier", async () => {
  await renderApp({ path: "settings", role: "cashier" });
  await screen.findByText("Language");

  expect(screen.queryByRole("button", { name: "Shop details" })).toBeNull();
});

test("switches the language at once", async () => {
  await renderApp({ path: "settings" });

  await pressButton(/^Language/);
  await pressButton("简体中文", "radio");

  expect(screen.getByRole("heading", { name: "设置" })).toBeOnTheScreen();
});
