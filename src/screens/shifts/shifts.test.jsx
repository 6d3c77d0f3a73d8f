import { screen } from "@testing-library/react-native";

import { fillField, pressButton, renderApp } from "../../../test/renderApp";

async function openShift() {
  await pressButton("Open shift");
  await fillField("Opening float", "200");
  await pressButton("Open shift");
}

async function closeShortShift(services) {
  const device = await renderApp({ path: "shift", role: "cashier", services });
  await device.setOnline(false);
  await openShift();
  await pressButton("Close shift");
  await fillField("Counted cash", "195");
  await pressButton("Close shift");
}

test("closes 5.00 short when 195.00 is counted against 200.00", async () => {
  await closeShortShift();

  expect(await screen.findByText("Shift closed · $5.00 short")).toBeOnTheScreen();
});

test("prints the expected and the counted cash", async () => {
  const printHtml = jest.fn();
  await closeShortShift({ documents: { printHtml } });

  await pressButton("Print");

  expect(printHtml.mock.calls[0][0]).toMatch(/Expected cash.*\$200\.00.*Counted cash.*\$195\.00/s);
});

test("lists a closed shift while offline", async () => {
  await closeShortShift();
  await pressButton("Done");

  await pressButton("History", "radio");

  expect(await screen.findByText("$5.00 short")).toBeOnTheScreen();
});

test("asks before taking out more cash than the drawer should hold", async () => {
  await renderApp({ path: "shift" });
  await openShift();
  await pressButton("Cash out");
  await fillField("Amount", "2000");

  await pressButton("Save");

  expect(screen.getByText(/The drawer should hold only \$200\.00/)).toBeOnTheScreen();
});
