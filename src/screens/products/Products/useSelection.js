import { useCallback, useState } from "react";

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
  return { selectedIds, setSelectedIds, toggleProduct };
}
