import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "../../../test/renderApp";

test("lists a refused change under Needs attention", async () => {
  const { server, scanCode } = await renderApp();
  server.catalogItems.push({
    barcode: "725272730706",
    name: "Tea",
    brand: "",
    spec: "",
    refPrice: 100,
  });
  server.findRefusalCode = () => "forbidden";
  await scanCode("725272730706");

  await pressButton("View");

  expect(screen.getByText("Not saved: New product · Tea")).toBeOnTheScreen();
});
