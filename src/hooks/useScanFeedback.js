import { useAudioPlayer } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useCallback } from "react";

const BEEP = require("../assets/beep.wav");

/** Returns `playFeedback(isSuccess)`: a haptic for every scan, and a beep for a good one. */
export function useScanFeedback() {
  const player = useAudioPlayer(BEEP);
  return useCallback(
    (isSuccess) => {
      notificationAsync(NotificationFeedbackType[isSuccess ? "Success" : "Error"]);
      if (!isSuccess) return;
      player.seekTo(0);
      player.play();
    },
    [player],
  );
}
