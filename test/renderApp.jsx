import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import App from "../src/App";
import { createDevice, createServer, signInDevice } from "./device";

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
    setOnline: (isOnline) => performAction(() => device.setOnline(isOnline)),
    scanCode: (code) => performAction(() => device.services.scanner.emitScan(code)),
  };
}

export async function renderDevice(device, path = "") {
  Linking.getInitialURL.mockResolvedValue(`awning://${path}`);
  render(<App services={device.services} />);
  await advanceTime(0);
  await screen.findAllByRole("heading");
  await advanceTime(0);
}

/** Runs the fake timers that are due within `durationMs`, and the promises that they resolve. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Calls `action` and renders what follows without delay. Its own promise may await a dialog. */
async function performAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime(0);
}

/** Presses the frontmost control named `name`: a sheet's comes after the screen's. */
export async function pressButton(name, role = "button") {
  const controls = await screen.findAllByRole(role, { name });
  await performAction(() => fireEvent.press(controls.at(-1)));
}

export async function turnOnSwitch(label) {
  const control = await screen.findByLabelText(label);
  await performAction(() => fireEvent(control, "valueChange", true));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(field, text));
}
