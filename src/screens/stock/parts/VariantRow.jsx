import ListRow from "../../../components/molecules/ListRow/ListRow";
import ProductThumbnail from "../../shared/ProductThumbnail";
import { findVariantLabel } from "./variantText";

/**
 * A ListRow for one variant. Its size and colour lead the subtitle, where a long product name
 * cannot truncate them.
 */
export default function VariantRow({ product, variantId, subtitle, ...props }) {
  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={product.name}
      subtitle={[findVariantLabel(product, variantId), subtitle].filter(Boolean).join("\n")}
      {...props}
    />
  );
}
