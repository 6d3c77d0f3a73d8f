import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * Offers `content`, the ArrayBuffer of a download, in the share sheet, which can also save it.
 * The extension of `fileName` gives the file its type.
 */
export async function shareFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri);
}
