import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

const TAG = "checkout";

export function useWakeLock(isActive) {
  useEffect(() => {
    if (!isActive) return undefined;
    // A browser may refuse the lock; the screen then sleeps as usual.
    const request = activateKeepAwakeAsync(TAG).then(
      () => true,
      () => false,
    );
    return () => {
      request.then((isGranted) => isGranted && deactivateKeepAwake(TAG));
    };
  }, [isActive]);
}
