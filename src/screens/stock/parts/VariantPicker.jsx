import { useState } from "react";

import { listActiveVariants } from "../../../domain/products";
import VariantSheet from "../../shared/VariantSheet";
import ProductPickerSheet from "./ProductPickerSheet";

/** Asks for a product, and then for its variant if it has several. */
export default function VariantPicker({ onSelect, onClose }) {
  const [product, setProduct] = useState(null);

  function handleProduct(selectedProduct) {
    const variants = listActiveVariants(selectedProduct);
    if (variants.length === 1) onSelect(selectedProduct, variants[0].id);
    else setProduct(selectedProduct);
  }

  if (!product) return <ProductPickerSheet onSelect={handleProduct} onClose={onClose} />;
  return (
    <VariantSheet
      product={product}
      onSelect={({ id }) => onSelect(product, id)}
      onClose={onClose}
    />
  );
}
