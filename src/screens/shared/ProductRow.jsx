import { memo } from "react";
import { useTranslation } from "react-i18next";

import ListRow from "../../components/molecules/ListRow/ListRow";
import { getLowestPrice, listActiveVariants } from "../../domain/products";
import { useFormatters } from "../../hooks/useFormatters";
import { useRecord } from "../../hooks/useRegister";
import ProductThumbnail from "./ProductThumbnail";
import StockPill from "./StockPill";

/** `onPress` receives the product. Further props override those of its ListRow. */
function ProductRow({ product, onPress, ...props }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const category = useRecord("categories", product.categoryId);
  const variantCount = listActiveVariants(product).length;
  const details = [
    category?.name,
    product.weighed && t("stock.byWeight"),
    variantCount > 1 && t("stock.variantCount", { count: variantCount }),
  ];
  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={product.name}
      subtitle={details.filter(Boolean).join(" · ")}
      value={formatMoney(getLowestPrice(product))}
      badge={<StockPill product={product} />}
      onPress={onPress && (() => onPress(product))}
      {...props}
    />
  );
}

export default memo(ProductRow);
