import { useRef, useState } from "react";

import { useNotices } from "./useApp";

/**
 * Returns `[runAction, isRunning]`. A call during a run does nothing, so a double tap acts once.
 * An error becomes a toast.
 */
export function useAction(action) {
  const { showError } = useNotices();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
