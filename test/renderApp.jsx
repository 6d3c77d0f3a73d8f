import { setTimeout as wait } from "node:timers/promises";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import App from "../src/App";
import { createDevice, createServer, signInDevice } from "./device";

const TAB_TIMER_MS = 35;

/**
 * Renders the whole app against a fake server, signed in as `role`, at the deep link `path`.
 * The other options are those of `createServer` and `createDevice`.
 */
export async function renderApp({ path = "", role, ...options } = {}) {
  const device = createDevice(createServer(options), options);
  await signInDevice(device, role);
  await renderDevice(device, path);
  return {
    ...device,
    setOnline: (isOnline) => act(async () => device.setOnline(isOnline)),
    scanCode: (code) => act(async () => device.services.scanner.emitScan(code)),
  };
}

export async function renderDevice(device, path = "") {
  Linking.getInitialURL.mockResolvedValue(`awning://${path}`);
  render(<App services={device.services} />);
  await act(async () => {});
  await screen.findAllByRole("heading");
  await waitForTabTransition();
}

/** The tab navigator sets state after two chained timers: its animation's, then one of 32 ms. */
async function waitForTabTransition() {
  await act(() => wait(TAB_TIMER_MS));
  await act(() => wait(TAB_TIMER_MS));
}

/** Presses the frontmost control named `name`: a sheet's comes after the screen's. */
export async function pressButton(name, role = "button") {
  const controls = await screen.findAllByRole(role, { name });
  // The handler's own promise may wait for a dialog, so it is not returned.
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
