import { pressButton } from "./actions";

/** Presses `buttonName` and answers its file dialog with a path, or with `{name, content}`. */
export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(
    typeof file === "string"
      ? file
      : {
          name: file.name,
          mimeType: "application/octet-stream",
          buffer: Buffer.from(file.content),
        },
  );
}
