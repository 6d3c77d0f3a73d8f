import { useTranslation } from "react-i18next";

import { useFormatters } from "./useFormatters";
import { useStoreSettings } from "./useRegister";

/** Returns the `store`, `t` and `formatters` that every receipt layout takes. */
export function useLayoutContext() {
  return { store: useStoreSettings(), t: useTranslation().t, formatters: useFormatters() };
}
