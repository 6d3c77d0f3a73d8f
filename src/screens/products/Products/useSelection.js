import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";

/** `selectedIds` is a Set while the list is in selection mode, and otherwise null. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const toggleProduct = useCallback(({ id }) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);
  const isSelecting = selectedIds !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return { selectedIds, setSelectedIds, toggleProduct };
}
