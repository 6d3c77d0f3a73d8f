import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import TcpSocket from "react-native-tcp-socket";

import { createBluetoothTransport } from "./bluetooth";
import { createTcpTransport } from "./tcp";

const ANDROID_12_API_LEVEL = 31;

function listPermissions() {
  // iOS asks by itself when the manager is first created.
  if (Platform.OS !== "android") return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function checkAccess() {
  const grants = await Promise.all(listPermissions().map((name) => PermissionsAndroid.check(name)));
  return grants.every(Boolean);
}

async function requestAccess() {
  if (!(await checkAccess())) await PermissionsAndroid.requestMultiple(listPermissions());
  return checkAccess();
}

/**
 * A transport has `openLink(device, {role, onData, onLost})`, which resolves to a link with
 * `writeBytes` and `closeLink`. `onLost` runs if the link ends without `closeLink`.
 */
export const transports = {
  // BleManager's constructor returns one shared instance.
  bluetooth: createBluetoothTransport(() => new BleManager(), { checkAccess, requestAccess }),
  tcp: createTcpTransport(TcpSocket),
};
