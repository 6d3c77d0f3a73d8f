import { useEffect, useEffectEvent } from "react";

import { useServices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useServerQuery } from "../../../hooks/useServerQuery";
import { formatItemName } from "../../../state/scanning";

/** Fills the form's name and price, where they are still empty, from the entry of `barcode`. */
export function useCatalogSuggestion(form, barcode) {
  const { catalog } = useServices();
  const { formatMoneyInput } = useFormatters();
  const { data: item } = useServerQuery({
    queryKey: ["catalogItem", barcode],
    queryFn: () => catalog.lookup(barcode),
    isEnabled: Boolean(barcode),
  });

  const fillEmptyFields = useEffectEvent(() => {
    const suggestions = { name: formatItemName(item), price: formatMoneyInput(item.refPrice) };
    for (const [name, text] of Object.entries(suggestions)) {
      if (!form.getValues(name)) form.changeValue(name, text);
    }
  });
  useEffect(() => {
    if (item) fillEmptyFields();
  }, [item]);
}
