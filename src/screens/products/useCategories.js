import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useCollection } from "../../hooks/useRegister";

/** Returns the store's categories, sorted by name. */
export function useCategories() {
  const categories = useCollection("categories");
  return useMemo(
    () => [...categories.values()].sort((a, b) => a.name.localeCompare(b.name)),
    [categories],
  );
}

/** Returns the options of a category picker. The value null means no category. */
export function useCategoryOptions() {
  const { t } = useTranslation();
  return [
    { value: null, label: t("products.noCategory"), icon: "remove-outline", tone: "secondary" },
    ...useCategories().map(({ id, name, icon, color }) => ({
      value: id,
      label: name,
      icon: `${icon}-outline`,
      tone: color,
    })),
  ];
}
