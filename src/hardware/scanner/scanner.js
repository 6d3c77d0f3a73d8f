/** Carries scanned codes from whatever captured them to the screen that is listening. */
export function createScanner() {
  const listeners = new Set();
  return {
    emitScan: (code) => [...listeners].forEach((listener) => listener(code)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
