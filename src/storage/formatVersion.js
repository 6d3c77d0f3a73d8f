import { AppError } from "../domain/errors";

const FORMAT_VERSION_KEY = "formatVersion";
const FORMAT_VERSION = 1;

/** Stamps empty storage with the format version, and refuses data that a newer app wrote. */
export async function checkFormatVersion(storage) {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(storedVersion) > FORMAT_VERSION) {
    const message = `formatVersion=${storedVersion} is newer than ${FORMAT_VERSION}`;
    throw new AppError("storage_too_new", message);
  }
}
