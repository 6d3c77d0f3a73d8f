import { useFocusEffect } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useCallback, useId } from "react";

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock() {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      // A browser may refuse the lock; the display then sleeps as usual.
      const request = activateKeepAwakeAsync(tag).then(
        () => true,
        () => false,
      );
      return () => {
        request.then((isGranted) => isGranted && deactivateKeepAwake(tag));
      };
    }, [tag]),
  );
}
