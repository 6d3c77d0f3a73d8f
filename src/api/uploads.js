const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * Posts picker `assets` as the multipart field `fieldName`, with the text `fields`.
 * A browser's picker returns a `file`; React Native streams the `uri`.
 */
export function postFiles(client, path, { fieldName = "file", assets, fields = {}, ...config }) {
  const form = new FormData();
  for (const { file, uri, name, fileName, mimeType } of assets) {
    const type = mimeType ?? "application/octet-stream";
    form.append(fieldName, file ?? { uri, name: name ?? fileName ?? "upload", type });
  }
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return client.postForm(path, form, { timeout: UPLOAD_TIMEOUT_MS, ...config });
}
