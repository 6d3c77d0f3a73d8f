import { File, Paths } from "expo-file-system";

/** Writes the ArrayBuffer `content` to the cache directory and returns the file's URI. */
export function writeCacheFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  return file.uri;
}
