import { getStoreDay } from "../domain/storeTime";
import { useRegister, useStoreSettings } from "./useRegister";

/** Returns the current day in the store's time zone, as "yyyy-MM-dd". */
export function useToday() {
  const { engine } = useRegister();
  return getStoreDay(engine.getTime(), useStoreSettings().timeZone);
}
