import { PERIPHERALS } from "../dev/fakes/peripherals";
import { createFormatters } from "../src/i18n/formatters";
import { i18n } from "./device";

export function buildBluetoothDevice(kind) {
  const { id, name } = PERIPHERALS.find((peripheral) => peripheral.kind === kind);
  return { transport: "bluetooth", address: id, name };
}

export function buildLayoutContext(settings) {
  const locale = { country: "US", currency: "USD", currencyDecimals: 2, timeZone: "UTC" };
  const store = { name: "Corner Shop", ...locale, ...settings };
  return {
    store,
    t: i18n.t,
    formatters: createFormatters({ ...store, t: i18n.t, language: "en" }),
  };
}

/** Returns the decoded jobs that the fake printer of `kind` has received. */
export function listPrintouts({ peripherals }, kind = "receipt") {
  const { printouts } = peripherals.state.getState();
  return printouts.filter((printout) => printout.kind === kind).map(({ text }) => text);
}

/** Resolves once the state of the zustand `store` satisfies `isExpected`. */
export function waitForState(store, isExpected) {
  return new Promise((resolve) => {
    const checkState = (state) => isExpected(state) && resolve(state);
    store.subscribe(checkState);
    checkState(store.getState());
  });
}
