import { useTranslation } from "react-i18next";

import { useNotices } from "../../hooks/useApp";
import { useRegister } from "../../hooks/useRegister";
import { archiveProducts, restoreProducts } from "../../state/products";

/** Returns `setArchived(products, isArchived)`, which resolves to false if the user declines. */
export function useArchiving() {
  const { t } = useTranslation();
  const register = useRegister();
  const { requestConfirmation, showToast } = useNotices();

  return async function setArchived(products, isArchived) {
    const count = products.length;
    const dialog = {
      title: t("products.archiveTitle", { count }),
      message: t("products.archiveMessage"),
      confirmLabel: t("products.archive"),
      isDestructive: true,
    };
    if (isArchived && !(await requestConfirmation(dialog))) return false;
    await (isArchived ? archiveProducts : restoreProducts)(register, products);
    showToast(t(isArchived ? "products.archivedCount" : "products.restoredCount", { count }));
    return true;
  };
}
