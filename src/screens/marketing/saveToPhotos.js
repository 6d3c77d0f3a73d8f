import { File, Paths } from "expo-file-system";
// Only the legacy entry documents saving with iOS's add-only permission.
import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy";

import { AppError } from "../../domain/errors";

/** Adds `content`, the ArrayBuffer of an image, to the device's photo library. */
export async function saveToPhotos(fileName, content) {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly, []);
  if (!granted) throw new AppError("photos_denied", "photo library write permission is denied");
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await saveToLibraryAsync(file.uri);
}
