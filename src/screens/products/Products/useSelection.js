import { useCallback, useState } from "react";

import { useAndroidBack } from "../../../hooks/useAndroidBack";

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
  useAndroidBack(selectedIds !== null, () => setSelectedIds(null));

  return { selectedIds, setSelectedIds, toggleProduct };
}
