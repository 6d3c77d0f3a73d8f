import { useEffect, useEffectEvent } from "react";

/** Calls `onKey` with the `key` of each key press on a computer's keyboard. */
export function useKeyDown(onKey) {
  const reportKey = useEffectEvent(onKey);

  useEffect(() => {
    const handleKeyDown = (event) => reportKey(event.key);
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  }, []);
}
