import { useEffect, useState } from "react";

import { useServices } from "../../../hooks/useApp";

/** Counts down by the clock, so that the time spent in the messages app also counts. */
export function useCountdown(durationSeconds) {
  const { clock } = useServices();
  const [startTime, setStartTime] = useState(clock.now);
  const [currentTime, setCurrentTime] = useState(startTime);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(clock.now()), 250);
    return () => clearInterval(timer);
  }, [clock]);

  const elapsedSeconds = Math.max(Math.floor((currentTime - startTime) / 1000), 0);
  return {
    remainingSeconds: Math.max(durationSeconds - elapsedSeconds, 0),
    restartCountdown: () => setStartTime(clock.now()),
  };
}
