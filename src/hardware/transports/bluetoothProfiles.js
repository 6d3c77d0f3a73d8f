import { AppError } from "../../domain/errors";

const expandUuid = (shortId) => `0000${shortId}-0000-1000-8000-00805f9b34fb`;

// In order of preference. Serial bridges disagree on which characteristic does what, so a
// profile without `writeUuid` is resolved from the characteristics' properties.
const PROFILES_BY_ROLE = {
  printer: [
    { serviceUuid: expandUuid("18f0"), writeUuid: expandUuid("2af1") },
    { serviceUuid: expandUuid("ff00"), writeUuid: expandUuid("ff02") },
    {
      serviceUuid: "49535343-fe7d-4ae5-8fa9-9fafd205e455",
      writeUuid: "49535343-8841-43f4-a8d4-ecbe34729bb3",
    },
    {
      serviceUuid: "e7810a71-73ae-499d-8c15-faa9aef0c3f2",
      writeUuid: "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f",
    },
  ],
  // Nordic UART, then HM-10.
  scale: [
    { serviceUuid: "6e400001-b5a3-f393-e0a9-e50e24dcca9e" },
    { serviceUuid: expandUuid("ffe0") },
  ],
};

const isWritable = (item) => item.isWritableWithResponse || item.isWritableWithoutResponse;

/** Returns the `writer` and `notifier` characteristics of a connected printer or scale. */
export async function findCharacteristics(device, role) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  for (const { serviceUuid, writeUuid } of PROFILES_BY_ROLE[role]) {
    const service = services.find(({ uuid }) => uuid === serviceUuid);
    const characteristics = (await service?.characteristics()) ?? [];
    const writer = characteristics.find(writeUuid ? ({ uuid }) => uuid === writeUuid : isWritable);
    const notifier = characteristics.find((item) => item.isNotifiable || item.isIndicatable);
    if (writer && (role === "printer" || notifier)) return { writer, notifier };
  }
  throw new AppError("unsupported_device", `device id=${device.id} has no ${role} service`);
}
