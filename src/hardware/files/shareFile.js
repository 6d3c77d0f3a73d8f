import { shareAsync } from "expo-sharing";

import { writeCacheFile } from "./writeCacheFile";

/**
 * Offers `content`, the ArrayBuffer of a download, in the share sheet, which can also save it.
 * The extension of `fileName` gives the file its type.
 */
export async function shareFile(fileName, content) {
  await shareAsync(writeCacheFile(fileName, content));
}
