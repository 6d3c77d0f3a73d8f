import { useState } from "react";
import { useTranslation } from "react-i18next";

import { listActiveVariants } from "../../../domain/products";
import QuantityGridSheet from "../../products/VariantGrid/QuantityGridSheet";
import SupplierField from "../Suppliers/SupplierField";

/** Orders several sizes and colours of `product`. `items` are those already on a purchase list. */
export default function PurchaseGridSheet({ product, items, onSave, onClose }) {
  const { t } = useTranslation();
  const [supplierId, setSupplierId] = useState(items[0]?.supplierId ?? null);

  return (
    <QuantityGridSheet
      title={product.name}
      subtitle={t("purchases.gridHint")}
      variants={listActiveVariants(product)}
      weighed={product.weighed}
      getQty={({ id }) => items.find((item) => item.id === id)?.qty ?? null}
      onSave={(changes) =>
        onSave(changes.map(({ id, qty }) => ({ id, supplierId, qty: qty ?? 0 })))
      }
      onClose={onClose}
    >
      {items.length === 0 && (
        <SupplierField
          label={t("suppliers.supplier")}
          value={supplierId}
          onChange={setSupplierId}
        />
      )}
    </QuantityGridSheet>
  );
}
