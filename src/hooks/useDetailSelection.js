import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useLayout } from "../theme";

/** Opens a record beside its list on a wide layout, and otherwise on the screen `routeName`. */
export function useDetailSelection(routeName, paramName) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [selectedId, setSelectedId] = useState(null);
  const openDetail = useCallback(
    (id) => (isWide ? setSelectedId(id) : navigation.navigate(routeName, { [paramName]: id })),
    [isWide, navigation, routeName, paramName],
  );
  return {
    selectedId: isWide ? selectedId : null,
    openDetail,
    closeDetail: () => setSelectedId(null),
  };
}
