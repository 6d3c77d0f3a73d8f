// A browser has no raw TCP and, outside Chromium, no Bluetooth. It prints through its dialog.
export const transports = {};
