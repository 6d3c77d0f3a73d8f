// Only the legacy entry documents saving with iOS's add-only permission.
import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy";

import { AppError } from "../../domain/errors";
import { writeCacheFile } from "./writeCacheFile";

/** Adds `content`, the ArrayBuffer of an image, to the device's photo library. */
export async function saveToPhotos(fileName, content) {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly, []);
  if (!granted) throw new AppError("photos_denied", "photo library write permission is denied");
  await saveToLibraryAsync(writeCacheFile(fileName, content));
}
