import Constants from "expo-constants";
import { modelName, osName, osVersion } from "expo-device";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useHardwareStatus } from "../../../../hooks/useHardware";
import { useIsOnline, useRegister } from "../../../../hooks/useRegister";

const MINUTE_MS = 60_000;
// A device's name and address are left out, because a name can be a person's.
const SETTING_NAMES = ["transport", "columnCount", "language", "sizeName", "protocol"];

/** Returns `collectDetails()`, whose result holds states, counts and codes but no record. */
export function useDeviceDetails() {
  const { i18n } = useTranslation();
  const register = useRegister();
  const isOnline = useIsOnline();
  const hardware = useHardwareStatus();

  return function collectDetails() {
    const { outbox, rejections, lastSyncedAt } = register.data.getState();
    const syncAgeMs = Math.max(register.engine.getTime() - Date.parse(lastSyncedAt), 0);
    return {
      appVersion: `${Constants.expoConfig?.version} (${Platform.OS})`,
      system: [modelName, osName, osVersion].filter(Boolean).join(" "),
      language: i18n.language,
      registerNumber: register.getSession().registerNumber,
      isOnline,
      minutesSinceSync: Math.floor(syncAgeMs / MINUTE_MS),
      unsyncedCount: outbox.length,
      rejectedCount: rejections.size,
      receiptPrinter: describePeripheral(hardware.receipt),
      labelPrinter: describePeripheral(hardware.label),
      scale: describePeripheral(hardware.scale),
      errorCodes: register.app.notices.getState().recentErrorCodes.map(String),
    };
  };
}

function describePeripheral({ device, status }) {
  const settings = SETTING_NAMES.map((name) => device?.[name]).filter(Boolean);
  return { status, settings: settings.join(", ") };
}
