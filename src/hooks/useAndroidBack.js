import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's back button call `onBack` instead of leaving the screen, while `isEnabled`. */
export function useAndroidBack(isEnabled, onBack) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === "android";
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
