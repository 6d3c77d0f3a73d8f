import { shareFile } from "../files/shareFile";

// In a browser, expo-print ignores its HTML and prints the app's own page.
export const documents = {
  printHtml(html) {
    const frame = Object.assign(document.createElement("iframe"), { srcdoc: html });
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
    return new Promise((resolve) => {
      frame.onload = () => {
        frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
        frame.contentWindow.print();
        resolve(true);
      };
      document.body.append(frame);
    });
  },

  /** Downloads the page, because most desktop browsers have no share sheet. */
  shareHtml: (html, title) => shareFile(`${title}.html`, new TextEncoder().encode(html).buffer),
};
