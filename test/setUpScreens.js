import "react-native-gesture-handler/jestSetup";

import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { Platform } from "react-native";
import { version } from "react-native/package.json";

// Jest reports version 1000, for which the drawer uses the deprecated InteractionManager.
const [major, minor] = version.split(".").map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction(act);

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@shopify/flash-list", () => ({ FlashList: require("./PlainList").default }));
jest.mock("@expo/vector-icons/Ionicons", () =>
  Object.assign(() => null, { loadFont: async () => {} }),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-audio", () => {
  const player = { play() {}, seekTo() {} };
  return { useAudioPlayer: () => player };
});
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: jest.fn(() => [{ status: "granted", granted: true }, jest.fn(), jest.fn()]),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "US", currencyCode: "USD" }],
  getCalendars: () => [{ timeZone: "America/Chicago" }],
}));
