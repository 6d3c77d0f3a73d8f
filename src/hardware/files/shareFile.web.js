// The browser reads the object URL some time after the click.
const URL_LIFETIME_MS = 60_000;

/** Saves `content`, the ArrayBuffer of a download, to the browser's downloads. */
export async function shareFile(fileName, content) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
