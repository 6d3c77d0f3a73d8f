import { pressButton } from "./actions";

const HEADER = ["Description", "Unit", "Qty", "Price", "Amount"];

/** Returns a tilted picture of a delivery note as an upload. `rows` are lists of cell texts. */
export async function renderNotePhoto(browser, { rows, total, blurPixels = 0 }) {
  const page = await browser.newPage({ viewport: { width: 1200, height: 900 } });
  const renderRow = (cells) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join("")}</tr>`;
  await page.setContent(`
    <body style="background: #6b5340; font: 26px sans-serif; filter: blur(${blurPixels}px)">
      <main style="margin: 70px; padding: 30px 50px; background: #f6f3e8; rotate: 2deg">
        <h2>Northside Wholesale</h2>
        <table border="1" cellspacing="0" cellpadding="10" width="100%">
          ${[HEADER, ...rows].map(renderRow).join("")}
        </table>
        <p align="right">Total: ${total}</p>
      </main>
    </body>`);
  const buffer = await page.screenshot({ type: "jpeg" });
  await page.close();
  return { name: "note.jpg", mimeType: "image/jpeg", buffer };
}

export async function chooseFromGallery(page, file) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from gallery");
  await (await chooser).setFiles(file);
}
