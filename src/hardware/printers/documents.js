import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const A4_POINTS = { width: 595, height: 842 };

/** The system's print dialog and share sheet. */
export const documents = {
  /** Resolves to false if the dialog is known to have been cancelled, which only iOS reports. */
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_POINTS });
      return true;
    } catch (error) {
      if (error.code === "ERR_PRINT_INCOMPLETE") return false;
      throw error;
    }
  },

  async shareHtml(html, title) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    await shareAsync(uri, {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
      dialogTitle: title,
    });
  },
};
