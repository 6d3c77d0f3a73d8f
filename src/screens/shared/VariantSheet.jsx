import { useTranslation } from "react-i18next";

import Card from "../../components/atoms/Card/Card";
import ListRow from "../../components/molecules/ListRow/ListRow";
import Sheet from "../../components/molecules/Sheet/Sheet";
import { getUnitPrice, getVariantLabel, listActiveVariants } from "../../domain/products";
import { useFormatters } from "../../hooks/useFormatters";
import StockPill from "./StockPill";

export default function VariantSheet({ product, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Sheet title={product.name} subtitle={t("checkout.chooseVariant")} onClose={onClose}>
      <Card isList>
        {listActiveVariants(product).map((variant) => (
          <ListRow
            key={variant.id}
            title={getVariantLabel(variant) || product.name}
            subtitle={formatMoney(getUnitPrice(product, variant))}
            badge={<StockPill product={product} variant={variant} />}
            onPress={() => onSelect(variant)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
