import { useEffect, useMemo, useReducer } from "react";
import { AppState } from "react-native";

import { getNextPromotionChange } from "../domain/promotions";
import { useCollection, useRegister } from "./useRegister";

// Timers pause with the app and ignore clock corrections, so the time is also read at intervals.
const MAX_DELAY_MS = 60_000;

/** Returns the promotions and the current time, renewed whenever a promotion starts or ends. */
export function usePromotionClock() {
  const { engine } = useRegister();
  const promotions = useCollection("promotions");
  const [tickCount, refreshTime] = useReducer((count) => count + 1, 0);
  const clock = useMemo(
    () => ({ promotions, now: engine.getTime(), tickCount }),
    [engine, promotions, tickCount],
  );

  useEffect(() => {
    const nextChange = getNextPromotionChange([...clock.promotions.values()], clock.now);
    const timer = setTimeout(refreshTime, Math.min(nextChange - clock.now, MAX_DELAY_MS));
    const subscription = AppState.addEventListener("change", refreshTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return clock;
}
