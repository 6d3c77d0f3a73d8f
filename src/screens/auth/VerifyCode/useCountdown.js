import { useEffect, useState } from "react";

import { useServices } from "../../../hooks/useApp";

const TICK_INTERVAL_MS = 250;

/** Counts down by the clock, so that the time spent in the messages app also counts. */
export function useCountdown(durationSeconds) {
  const { clock } = useServices();
  const [startTime, setStartTime] = useState(clock.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.max(Math.floor((clock.now() - startTime) / 1000), 0);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
      if (elapsedSeconds >= durationSeconds) clearInterval(timer);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, startTime, durationSeconds]);

  function restartCountdown() {
    setStartTime(clock.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
