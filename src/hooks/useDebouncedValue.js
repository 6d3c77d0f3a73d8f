import { useEffect, useState } from "react";

/** Returns `value` once it has stayed unchanged for `delayMs`, and `initialValue` until then. */
export function useDebouncedValue(value, delayMs, initialValue = value) {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
