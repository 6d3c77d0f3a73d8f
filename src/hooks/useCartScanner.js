import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { addPrompt, scanIntoCart } from "../state/scanning";
import { useNotices } from "./useApp";
import { useRegister } from "./useRegister";
import { useScanFeedback } from "./useScanFeedback";

/** Returns `handleScan(text)`, which sells the scanned product and reports a failure. */
export function useCartScanner() {
  const { t } = useTranslation();
  const register = useRegister();
  const { showError } = useNotices();
  const playFeedback = useScanFeedback();

  return useCallback(
    async (text) => {
      try {
        await scanIntoCart(register, text);
        playFeedback(true);
      } catch (error) {
        playFeedback(false);
        // A store's own numbering may look like a GTIN without being one.
        const prompt = { type: "quickAdd", barcode: error.details?.barcode };
        const action = {
          label: t("checkout.addAnyway"),
          onPress: () => addPrompt(register, prompt),
        };
        showError(error, error.code === "wrong_check_digit" ? { action } : {});
      }
    },
    [register, playFeedback, showError, t],
  );
}
